import { expect } from '@playwright/test';

import { createAccount, loseReplies, onServer } from './support/accounts';
import { watched } from './support/samples';
import { test } from './support/test';

const YEAR_MS = 365 * 24 * 3600 * 1000;

/** A phone that has logged in and pulled the account's records. */
const phoneOf = async (openApp, number, options?) => {
  const phone = await openApp(options);
  await phone.logIn(number);
  await expect(phone.see('continue')).toContainText('Continue', { timeout: 30_000 });
  return phone;
};

const goOfflineInLesson = async phone => {
  await phone.tap('continue');
  await phone.downloadLesson();
  await phone.setOffline(true);
};

const playAndReturn = async (phone, button = 'play-games') => {
  await phone.tap(button);
  await phone.playGame();
  await phone.tap('back-to-path', 'back');
};

const returnToApp = async phone => {
  await phone.setInBackground(true);
  await phone.setInBackground(false);
};

const recordOn = (number, lessonId) => async () => (await onServer(number)).records[lessonId];

test('a lesson finished in one browser shows in another, even if the first reply is lost', async ({
  openApp,
}) => {
  const number = await createAccount([watched('quran-1')]);
  const [first, second] = [await phoneOf(openApp, number), await phoneOf(openApp, number)];
  await loseReplies(first.page, 'mergeProgress');
  await first.tap('continue');
  await playAndReturn(first);
  await first.expectSynced();

  await returnToApp(second);
  await expect(second.see('total-score')).toHaveText('100');
  expect(await recordOn(number, 'quran-1')()).toMatchObject({ state: 'completed', attempts: 1 });
});

test("two offline phones that each pass one of a lesson's games both end with it completed at 100", async ({
  openApp,
}) => {
  const number = await createAccount([watched('math-1')]);
  const phones = [await phoneOf(openApp, number), await phoneOf(openApp, number)];
  for (const [index, phone] of phones.entries()) {
    await goOfflineInLesson(phone);
    await playAndReturn(phone, `game-math-1-game-${index + 1}`);
    await expect(phone.see('sync-waiting')).toBeVisible();
    await expect(phone.see('total-score')).toHaveText('50');
  }

  for (const phone of phones) {
    await phone.setOffline(false);
    await phone.expectSynced();
  }
  await returnToApp(phones[0]);
  for (const phone of phones) {
    await expect(phone.see('total-score')).toHaveText('100');
    await expect(phone.see('continue')).toContainText('Mathematics · Lesson 2');
  }
  expect(await recordOn(number, 'math-1')()).toMatchObject({ state: 'completed', bestScore: 100 });
});

test('a position saved later wins over one from a phone whose clock is a year ahead', async ({
  openApp,
}) => {
  const number = await createAccount([watched('dari-3', 100)]);
  const ahead = await phoneOf(openApp, number, {
    prepare: page => page.clock.install({ time: Date.now() + YEAR_MS }),
  });
  const rewindAndLeave = async (phone, expectedSec) => {
    await phone.tap('continue');
    await phone.expectLoaded();
    await phone.tap('rewind', 'back');
    await expect.poll(recordOn(number, 'dari-3')).toMatchObject({ videoPositionSec: expectedSec });
    await phone.expectSynced();
  };
  await rewindAndLeave(ahead, 90);
  await rewindAndLeave(await phoneOf(openApp, number), 80);

  await returnToApp(ahead);
  await expect
    .poll(() => ahead.stored(`learner/${number}/progress/dari-3`))
    .toMatchObject({ videoPositionSec: 80 });
});

test('a playing video is not uploaded at each save, but on leaving the lesson', async ({
  openApp,
}) => {
  const number = await createAccount([watched('dari-3', 10)]);
  const phone = await phoneOf(openApp, number);
  await phone.tap('continue');
  await phone.watchTo(40);
  expect(await recordOn(number, 'dari-3')()).toMatchObject({ videoPositionSec: 10 });

  await phone.tap('back');
  await expect
    .poll(async () => (await recordOn(number, 'dari-3')()).videoPositionSec)
    .toBeGreaterThanOrEqual(40);
});

test("a sibling sees and uploads none of a learner's unsynced work, which syncs on their return", async ({
  openApp,
}) => {
  const [number, siblings] = [await createAccount([watched('quran-1')]), await createAccount()];
  const phone = await phoneOf(openApp, number);
  await goOfflineInLesson(phone);
  await playAndReturn(phone);
  await phone.tap('go-profile', 'log-out');
  await expect(phone.see('go-login')).toBeVisible();

  await phone.setOffline(false);
  await phone.logIn(siblings);
  await phone.expectSynced();
  await expect(phone.see('total-score')).toHaveText('0');
  await phone.tap('go-profile', 'log-out');
  await expect(phone.see('go-login')).toBeVisible();
  expect((await onServer(siblings)).records).toEqual({});
  expect(await recordOn(number, 'quran-1')()).toMatchObject({ state: 'video_done' });

  await phone.logIn(number);
  await expect.poll(recordOn(number, 'quran-1')).toMatchObject({ state: 'completed' });
  expect(await phone.files()).not.toEqual([]);
});

test('profile edits made offline on two phones are both kept', async ({ openApp }) => {
  const number = await createAccount([watched('dari-1')]);
  const phones = [await phoneOf(openApp, number), await phoneOf(openApp, number)];
  for (const [phone, field, typed] of [
    [phones[0], 'name', 'Renamed'],
    [phones[1], 'age', '31'],
  ]) {
    await phone.tap('go-profile');
    await phone.see(field).fill(typed);
    await phone.setOffline(true);
    await phone.tap('save');
    await expect(phone.see('sync-waiting')).toBeVisible();
  }
  for (const phone of phones) {
    await phone.setOffline(false);
    await phone.expectSynced();
  }
  expect((await onServer(number)).profile).toMatchObject({ displayName: 'Renamed', age: 31 });
});

test('a lost sign-in asks for a new code and keeps all local work', async ({ openApp }) => {
  const number = await createAccount([watched('quran-1')]);
  const phone = await phoneOf(openApp, number);
  const browser = await phone.page.context().newCDPSession(phone.page);
  await browser.send('Storage.clearDataForOrigin', {
    origin: new URL(phone.page.url()).origin,
    storageTypes: 'indexeddb',
  });
  await phone.restart();
  await phone.tap('continue');
  await playAndReturn(phone);

  await phone.tap('sign-in-again');
  await expect(phone.see('phone')).toHaveValue(number);
  await phone.enterCodeFor(number);
  await phone.expectSynced();
  await expect(phone.see('sign-in-again')).toBeHidden();
  expect(await recordOn(number, 'quran-1')()).toMatchObject({ state: 'completed' });
});

test('a first pull that fails says so, and a lesson opened meanwhile takes up its position', async ({
  openApp,
}) => {
  const number = await createAccount([watched('dari-1', 15)]);
  const phone = await openApp();
  await phone.page.route(/batchGet/, route =>
    route.request().postData().includes('/profiles/') ? route.abort() : route.continue()
  );
  await phone.logIn(number);
  await expect(phone.text('have not arrived yet')).toBeVisible();
  await expect(phone.see('sync-waiting')).toBeVisible();

  await phone.tap('continue');
  await expect(phone.see('clock')).toHaveText('0:00 / 0:28');
  await phone.page.unrouteAll();
  await expect(phone.see('clock')).toHaveText('0:15 / 0:28', { timeout: 40_000 });
});
