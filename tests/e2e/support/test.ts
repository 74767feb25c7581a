import { test as base, expect } from '@playwright/test';

import { startMediaHost } from './mediaHost';
import { Phone } from './phone';
import { sampleCatalog } from '../../../dev/samples/catalog';
import { storedGuest } from '../../../dev/samples/storedGuest';
import { privateProjectId } from '../../../dev/stack/privateProject';
import { adminFirestore, seedCatalog } from '../../support/emulator';

const noteSounds = () => {
  window.sounds = [];
  const { play } = HTMLAudioElement.prototype;
  HTMLAudioElement.prototype.play = function () {
    window.sounds.push({ src: this.src, element: this });
    return play.call(this);
  };
};

export const test = base.extend({
  /**
   * Opens the app in a new browser, at Welcome or as a returning `guest`. `prepare` gets the page
   * before the app loads. An uncaught error in any of them fails the test.
   */
  async openApp({ browser, baseURL, viewport }, provide) {
    const contexts = [];
    const errors = [];

    await provide(async ({ guest, catalog, media, prepare, ...options } = {}) => {
      const localStorage = guest ? storedGuest(guest) : [];
      const context = await browser.newContext({
        baseURL,
        viewport,
        serviceWorkers: 'block',
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
        ...options,
      });
      contexts.push(context);
      await context.addInitScript(noteSounds);
      await context.addInitScript(overrides => (globalThis.devOverrides = overrides), {
        catalogProjectId: catalog?.projectId,
        mediaBaseUrl: media?.baseUrl,
      });

      const page = await context.newPage();
      page.setDefaultTimeout(20_000);
      page.on('pageerror', error => errors.push(error.message));
      await prepare?.(page);
      await page.goto('/');
      return new Phone(page);
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },

  async media({}, provide) {
    const host = await startMediaHost();
    await provide(host);
    host.close();
  },

  /** A copy of the sample catalog that one test may edit as an editor would. */
  async catalog({}, provide) {
    const projectId = privateProjectId();
    const db = adminFirestore(projectId);
    await seedCatalog(db, sampleCatalog);
    await provide({
      projectId,
      add: documents => seedCatalog(db, documents),
      async edit(fieldsByPath) {
        await Promise.all(
          Object.entries(fieldsByPath).map(([path, fields]) => db.doc(path).update(fields))
        );
        await seedCatalog(db, {});
      },
    });
  },
});
