import { test as base, expect, type Page } from '@playwright/test';
import { Chain } from './chain';

async function serve(chain: Chain, use: (chain: Chain) => Promise<void>) {
  try {
    await chain.start();
    await use(chain);
  } finally {
    await chain.stop();
  }
}

export const test = base.extend<{ chain: Chain }, { demo: Chain }>({
  /** An empty chain for this test alone. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find a fixture's needs.
  chain: ({}, use) => serve(new Chain(), use),
  /** The demo chain, shared between tests, which leave its content and clock alone. */
  // eslint-disable-next-line no-empty-pattern -- As above.
  demo: [({}, use) => serve(new Chain(['--demo']), use), { scope: 'worker', timeout: 120_000 }],
  page: async ({ page }, use) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(page);
    expect(crashes).toEqual([]);
  },
});

export { expect };

const isApi = ({ pathname }: URL) => !pathname.startsWith('/app');

/** Takes the server away but leaves the app's own files, as a phone has them. */
export async function loseSignal(page: Page, how: 'unreachable' | 'hanging' = 'unreachable') {
  await page.route(isApi, (route) => (how === 'unreachable' ? route.abort() : undefined));
}

export async function regainSignal(page: Page) {
  await page.unroute(isApi);
}

/** What the diner can see. Screens further down the stack stay in the page, hidden. */
export function seen(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
