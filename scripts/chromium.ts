import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from '@playwright/test';
import type { Defer } from '../server/testing/cleanup';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's options for the Chromium named by CHROMIUM_PATH, or else the one on PATH. */
export function chromiumLaunch(): { executablePath: string; args: string[] } {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
    ],
  };
}

export async function startBrowser(defer: Defer): Promise<Browser> {
  const browser = await chromium.launch(chromiumLaunch());
  defer(() => browser.close());
  return browser;
}
