import { expect } from '@playwright/test';

import { createAccount } from './support/accounts';
import { completedUpTo, itemsOf, lessonOf, resourceOf, watched } from './support/samples';
import { test } from './support/test';

const openLesson = async (openApp, options?) => {
  const phone = await openApp({ guest: {}, ...options });
  await phone.tap('continue');
  return phone;
};

const removeVideoFiles = phone =>
  phone.page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('downloads');
    for await (const name of folder.keys())
      if (name.endsWith('.mp4')) await folder.removeEntry(name);
  });

test('a downloaded lesson plays whole after an offline restart, and reaches a second browser', async ({
  openApp,
}) => {
  const number = await createAccount();
  const phone = await openApp({ serviceWorkers: 'allow' });
  await phone.logIn(number);
  await phone.tap('continue');
  await phone.downloadLesson();
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  const browser = await phone.page.context().newCDPSession(phone.page);
  await browser.send('Network.clearBrowserCache');
  await browser.detach();

  await phone.setOffline(true);
  await phone.restart();
  await expect(phone.see('offline')).toBeVisible();
  await phone.tap('house-dari');
  await phone.expectLesson('dari-1', 'available, downloaded');
  await phone.tap('lesson-dari-1');
  await phone.watchToGate();
  await phone.tap('play-games');
  for (const { promptAudioPath, options } of itemsOf('dari-1-game-1')) {
    await expect
      .poll(phone.hearing, { message: promptAudioPath, intervals: [50] })
      .toContainEqual(expect.stringMatching(/^blob:/));
    const pictures = phone.see(/^item-/).locator('img');
    await expect
      .poll(() => pictures.evaluateAll(all => all.map(each => each.naturalWidth > 0)))
      .toEqual(options.map(() => true));
    await phone.answer(true);
    await phone.tap('next');
  }
  await phone.tap('back-to-path', 'back');
  await expect(phone.see('sync-waiting')).toBeVisible();

  await phone.setOffline(false);
  await phone.expectSynced();
  const second = await openApp();
  await second.logIn(number);
  await expect(second.see('total-score')).toHaveText('100');
});

test('offline, a lesson that is not downloaded says so, and recovers when the network returns', async ({
  openApp,
}) => {
  const phone = await openApp({ guest: { records: [watched('dari-1')] } });
  await phone.tap('house-dari');
  await phone.expectLesson('dari-1', 'available');
  await phone.setOffline(true);
  await phone.tap('lesson-dari-1');
  await expect(phone.text('Connect to watch, or download when online')).toBeVisible();
  await expect(phone.see('play-pause')).toBeDisabled();
  await phone.tap('download');
  await expect(phone.see('cancel-download')).toContainText('waiting');

  await phone.setOffline(false);
  await phone.expectLoaded();
  await expect(phone.see('play-games')).toBeEnabled();
  await expect(phone.see('delete-download')).toBeVisible();
});

for (const fault of ['cut', 'stall', 'short', 'loginPage', 'refuse', 'missing']) {
  test(`a download that meets the fault "${fault}" fails, leaves no file, and can be retried`, async ({
    openApp,
    media,
  }) => {
    const phone = await openLesson(openApp, { media });
    await phone.expectLoaded();
    media.fail(lessonOf('dari-1').videoPath, fault);
    await phone.tap('download');
    await expect(phone.see('retry-download')).toContainText('Download failed', { timeout: 30_000 });
    await expect.poll(phone.files).toEqual([]);

    media.mend();
    await phone.tap('retry-download');
    await expect(phone.see('delete-download')).toBeVisible();
  });
}

test('a download that is cancelled or killed halfway leaves no file', async ({
  openApp,
  media,
}) => {
  const phone = await openLesson(openApp, { media });
  await phone.expectLoaded();
  media.fail(lessonOf('dari-1').videoPath, 'stall');
  const startAndReachHalf = async () => {
    await phone.tap('download');
    await expect.poll(phone.files).toContainEqual(expect.stringContaining('.mp4.part'));
    await expect(phone.see('cancel-download')).toContainText(/[5-8]\d%/);
  };

  await startAndReachHalf();
  await phone.tap('cancel-download', 'confirm');
  await expect.poll(phone.files).toEqual([]);

  await startAndReachHalf();
  await phone.restart();
  await phone.tap('continue');
  await expect(phone.see('retry-download')).toBeVisible();
  await expect.poll(phone.files).toEqual([]);
});

test('with little space a download warns first, and a full disk leaves no file', async ({
  openApp,
}) => {
  const phone = await openLesson(openApp);
  const browser = await phone.page.context().newCDPSession(phone.page);
  const origin = new URL(phone.page.url()).origin;
  await browser.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: lessonOf('dari-1').videoBytes,
  });
  // Chromium keeps the true quota from pages.
  await phone.page.evaluate(
    () => (navigator.storage.estimate = async () => ({ quota: 100_000, usage: 0 }))
  );

  await phone.tap('download');
  await expect(phone.text('the phone has 100 kB free')).toBeVisible();
  await phone.tap('cancel', 'download', 'confirm');
  await expect(phone.see('retry-download')).toBeVisible();
  await expect.poll(phone.files).toEqual([]);
});

test('without file storage, downloads are disabled and say why', async ({ openApp }) => {
  const denyFiles = () => {
    navigator.storage.getDirectory = () =>
      Promise.reject(new DOMException('denied', 'SecurityError'));
  };
  const phone = await openLesson(openApp, { prepare: page => page.addInitScript(denyFiles) });
  await phone.expectLoaded();
  await expect(phone.see('download')).toBeDisabled();
  await expect(phone.see('download')).toContainText('cannot store files');
});

test('a broken stream falls back to the download at the same position', async ({
  openApp,
  media,
  catalog,
}) => {
  const phone = await openLesson(openApp, {
    media,
    catalog,
    guest: { records: [watched('dari-3', 20)] },
  });
  await phone.downloadLesson();
  // A video that an editor has since replaced is the one that streams first.
  await catalog.edit({ 'lessons/dari-3': { videoBytes: 1, 'titles.en': 'Replaced' } });
  media.fail(lessonOf('dari-3').videoPath, 'cut');
  await phone.tap('back', 'house-dari');
  await phone.expectLesson('dari-3', 'Replaced');
  await phone.tap('lesson-dari-3');
  await expect(phone.video()).toHaveAttribute('src', /^http/);

  await phone.play(12);
  await expect(phone.video()).toHaveAttribute('src', /^blob:/, { timeout: 60_000 });
  const { videoPositionSec } = await phone.record('dari-3');
  expect(videoPositionSec).toBeGreaterThan(20);
  await expect.poll(phone.position).toBeGreaterThan(videoPositionSec + 1);
  expect(await phone.position()).toBeLessThan(videoPositionSec + 8);
});

test('a download plays first; if the system removes it, the stream takes over and it is offered again', async ({
  openApp,
}) => {
  const phone = await openLesson(openApp, { guest: { records: [watched('dari-3', 135)] } });
  await phone.downloadLesson();
  await expect(phone.video()).toHaveAttribute('src', /^blob:/);
  await expect.poll(phone.position).toBe(135);

  await phone.tap('back');
  await removeVideoFiles(phone);
  await phone.tap('continue');
  await expect(phone.video()).toHaveAttribute('src', /^http/);
  await expect.poll(phone.position).toBe(135);

  await phone.restart();
  await phone.tap('continue');
  await expect(phone.see('retry-download')).toBeVisible();
});

test('Downloads keeps an unpublished lesson, and deletes one or all without touching progress', async ({
  openApp,
  catalog,
}) => {
  const phone = await openLesson(openApp, { catalog, guest: { records: completedUpTo(1) } });
  const sheet = resourceOf('dari-2', 'pdf');
  await phone.tap(
    'download',
    `download-${sheet.id}`,
    'back',
    'house-dari',
    'lesson-dari-1',
    'download',
    'back',
    'back',
    'go-downloads'
  );
  await expect(phone.see(/^delete-download-/)).toHaveCount(3, { timeout: 30_000 });

  await catalog.edit({ 'lessons/dari-2': { published: false } });
  await phone.restart();
  await expect(phone.see('continue')).toContainText('The letter Te');
  await phone.tap('go-downloads');
  await expect(phone.see('file-dari-2')).toContainText(/The letter Be.*\d kB/);
  await expect(phone.see('space')).toContainText(/Free space: \d/);

  await phone.tap('delete-download-dari-2', 'confirm');
  await expect(phone.see(/^file-/)).toHaveCount(2);
  await phone.tap('delete-all', 'confirm');
  await expect(phone.see('empty-state')).toContainText('Download lesson');
  await expect.poll(phone.files).toEqual([]);
  await phone.tap('back');
  await expect(phone.see('total-score')).toHaveText('100');
});

test('downloaded resources open offline, and a recording resumes', async ({ openApp }) => {
  const noteWindows = () => (window.open = address => (window.opened = address));
  const phone = await openLesson(openApp, { prepare: page => page.addInitScript(noteWindows) });
  const [sheet, chart, recording] = ['pdf', 'image', 'audio'].map(kind =>
    resourceOf('dari-1', kind)
  );
  const opened = () => phone.page.evaluate(() => window.opened);
  await phone.tap(`file-${sheet.id}`);
  await expect.poll(opened).toContain(sheet.path);

  for (const { id } of [sheet, chart, recording]) await phone.tap(`download-${id}`);
  await expect(phone.see(/^delete-download-/)).toHaveCount(3);
  await phone.setOffline(true);

  await phone.tap(`file-${sheet.id}`);
  await expect.poll(opened).toMatch(/^blob:/);
  expect(await phone.page.evaluate(async () => (await fetch(window.opened)).text())).toMatch(
    /^%PDF/
  );

  await phone.tap(`file-${chart.id}`);
  const picture = phone.page.getByRole('dialog').getByRole('img', { name: chart.titles.en });
  await expect.poll(() => picture.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);

  await phone.tap('close', `file-${recording.id}`);
  await expect(phone.see('clock')).toHaveCount(2);
  await phone.watchTo(3);
  await phone.tap('close', `file-${recording.id}`);
  await expect(phone.see('clock').last()).toHaveText('0:03 / 0:34');
});
