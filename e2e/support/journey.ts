import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { openShop } from '../../test/support/shop';
import { launchChromium, newPhone, serveBuild } from './browser';
import { holdUpToCamera } from './camera';
import { handsOn } from './hands';

export { expect };

/** Each test gets a server and database of its own, and fails on a console error or a call to another host. */
export const test = base.extend({
  rig: [
    // Playwright reads a fixture's needs from this pattern, so it has to be there even when empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'heartnote-'));
      const video = join(folder, 'camera.y4m');
      const browser = await launchChromium([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ]);
      const app = await serveBuild();
      await provide({
        browser,
        appUrl: app.url,
        showToCamera: (...picture) => holdUpToCamera(video, ...picture),
      });
      await browser.close();
      app.close();
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  async shop({ rig: _ }, provide) {
    const shop = await openShop({ sweeping: true });
    await provide(shop);
    await shop.close();
  },

  store: async ({ shop }, provide) => provide(await shop.addStore()),
  sam: async ({ store }, provide) => provide(await store.addMember('Sam Okafor')),
  lena: async ({ shop }, provide) => provide(await shop.signIn('Lena Park')),

  async phoneOf({ rig: { browser, appUrl }, shop }, provide, { outputDir }) {
    const [pages, faults] = [[], []];

    await provide(async (person, path = '/', { simulation, prepare, ...options } = {}) => {
      const aheadMs = shop.clock.now() - Date.now();
      const context = await newPhone(browser, {
        appUrl,
        apiUrl: shop.url,
        person,
        simulation: { aheadMs, ...simulation },
        ...options,
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on('console', (message) => {
        // The browser itself logs each refusal, and each call that a test cuts off.
        const isNetworkLog =
          message.text().startsWith('Failed to load resource') && !message.location().url.startsWith(appUrl);
        if (message.type() === 'error' && !isNetworkLog && !message.text().startsWith('WebSocket connection'))
          faults.push(message.text());
      });
      page.on(
        'response',
        (response) => response.status() === 500 && faults.push(`500 from ${response.url()}`),
      );
      page.on(
        'request',
        (request) =>
          !/^(blob:|data:|http:\/\/127\.0\.0\.1)/.test(request.url()) &&
          faults.push(`Called ${request.url()}`),
      );
      await prepare?.(page);
      await page.goto(path);
      return handsOn(page);
    });

    for (const [index, page] of pages.entries()) {
      if (test.info().error && !page.isClosed())
        await page.screenshot({ path: join(outputDir, `phone-${index}.png`) });
      await page.context().close();
    }
    expect(faults).toEqual([]);
  },
});

/** The server gets the next matching POST, but its answer never arrives. */
export async function loseNextReply(page, path) {
  let isArmed = true;
  await page.route(`**${path}`, async (route) => {
    if (!isArmed || route.request().method() !== 'POST') return route.fallback();
    isArmed = false;
    await route.fetch();
    await route.abort();
  });
}

export function withoutSocket(page) {
  return page.routeWebSocket('**/live', (socket) => socket.close());
}
