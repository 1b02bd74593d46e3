import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expectAccessible, expectNoOverflow, expectRoles } from './access';
import { LONG_NICKNAME } from './awkwardContent';
import type { Chain } from './chain';
import { expect } from './test';

/** A diner who walks through a screen's states, and checks each for access and for fit. */
export class Tour {
  constructor(
    readonly page: Page,
    private readonly chain: Chain,
    private readonly tillKey: string,
  ) {}

  async post(path: string, token: string, data: object) {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await this.page.request.post(this.chain.url + path, {
      headers,
      data,
      failOnStatusCode: true,
    });
    return reply.json();
  }

  /** Makes a member, who has paid one bill if it is given, and returns the session's token. */
  async newMember(billYen?: number): Promise<string> {
    const email = `${randomUUID()}@example.com`;
    const details = { email, password: 'long enough', nickname: LONG_NICKNAME, birthday: '1990-03-15' };
    const { token, member } = await this.post('/auth/signup', '', details);
    const visit = { memberId: member.id, storeId: 'shibuya', billYen, visitedAt: new Date().toISOString() };
    if (billYen) await this.post('/till/visits', this.tillKey, visit);
    return token;
  }

  /** The next page opens signed in. */
  async signIn(billYen?: number) {
    const storage = {
      'session.token': await this.newMember(billYen),
      'state.device.identity': JSON.stringify({ state: { deviceId: randomUUID() }, version: 1 }),
    };
    await this.page.addInitScript((items) => void Object.assign(localStorage, items), storage);
  }

  /** Changes the server's reply to a read, for a state that the shared chain is not in. */
  async amend(path: string, change: (body: object) => object) {
    await this.page.route(this.chain.url + path, async (route) => {
      const response = await route.fetch({ headers: { ...route.request().headers(), 'if-none-match': '' } });
      await route.fulfill({ response, json: change(await response.json()) });
    });
  }

  async open(path: string) {
    await this.page.goto(`${this.chain.url}/app/${path}`);
  }

  async press(...names: (string | RegExp)[]) {
    for (const name of names) await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values))
      await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }

  /** Waits for the state that shows this text, and checks it. */
  async check(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
    await expectAccessible(this.page);
    await expectRoles(this.page);
    await expectNoOverflow(this.page);
  }

  async visit(path: string, text: string | RegExp) {
    await this.open(path);
    await this.check(text);
  }
}
