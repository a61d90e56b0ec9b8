import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';
import sirv from 'sirv';

const APP_BUILD = join(__dirname, '../../dev/dist');

export function launchChromium(args = []) {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to it.');
  return chromium.launch({ executablePath, args });
}

export async function serveBuild(folder = APP_BUILD) {
  const server = createServer(sirv(folder, { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** A browser profile that stands for one phone, already signed in if there is a person. */
export async function newPhone(browser, { appUrl, apiUrl, person, simulation = {}, ...options }) {
  const saved = (state) => JSON.stringify({ state, version: 0 });
  const storage = {
    'dev.simulation': saved(simulation),
    ...(person && {
      'heartnote.installed': 'yes',
      'heartnote.account': saved({ user: await person.get('/me') }),
      'dev.keychain.refreshToken': person.session.refreshToken,
    }),
  };
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    // Far from every test store, so that a time shown in the phone's zone is noticed.
    timezoneId: 'Pacific/Auckland',
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(15_000);
  await context.addInitScript(`globalThis.HEARTNOTE_API_URL = ${JSON.stringify(apiUrl)}`);
  return context;
}
