import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test as base, type Page } from '@playwright/test';

import { LOOPBACK } from '../../dev/stack/addresses';
import { serveWebBuild } from '../../dev/stack/serveWebBuild';
import { writeServiceWorker } from '../../scripts/export/serviceWorker';

import type { AddressInfo } from 'node:net';

const chunkOf = (release: number) => `lazy-${String(release).repeat(32)}.js`;

const startSite = async (folder: string) => {
  const server = await serveWebBuild(folder, 0);
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
    publish: async (release: number) => {
      await rm(folder, { recursive: true, force: true });
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'index.html'), `<title>Release ${release}</title>`);
      await writeFile(path.join(folder, chunkOf(release)), `chunk ${release}`);
      await writeServiceWorker(folder);
    },
  };
};

const test = base.extend<{ site: Awaited<ReturnType<typeof startSite>> }>({
  /** Release 1 is published, and `page` has paid its first visit. */
  site: async ({ page }, provide, testInfo) => {
    const site = await startSite(testInfo.outputPath('site'));
    await site.publish(1);
    await page.goto(site.url);
    await page.evaluate(() => navigator.serviceWorker.register('/sw.js'));
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    // Otherwise the browser's own cache could answer in the worker's place.
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await provide(site);
    site.stop();
  },
});

const loadChunk = (page: Page, release: number) =>
  page.evaluate(async file => (await fetch(`/${file}`)).text(), chunkOf(release));

const hasWaitingRelease = (page: Page) =>
  page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

test('starting with the host gone, after one visit, loads the page and its chunks', async ({
  page,
  site,
}) => {
  site.stop();

  await page.goto(`${site.url}/any/screen`);

  await expect(page).toHaveTitle('Release 1');
  expect(await loadChunk(page, 1)).toBe('chunk 1');
});

test('a new release spares the open page and shows at the next start', async ({
  page,
  context,
  site,
}) => {
  await site.publish(2);
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect.poll(() => hasWaitingRelease(page)).toBe(true);

  expect(await loadChunk(page, 1)).toBe('chunk 1');

  await page.close();
  const titleAtStart = async () => {
    const next = await context.newPage();
    await next.goto(site.url);
    return next.title().finally(() => next.close());
  };
  await expect.poll(titleAtStart).toBe('Release 2');
});
