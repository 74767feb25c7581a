import { expect } from '@playwright/test';

import { SERVER } from './support/accounts';
import { completedUpTo, watched } from './support/samples';
import { test } from './support/test';

const allStored = phone => phone.page.evaluate(() => ({ ...localStorage }));

test('a stored value that is cut short is set aside, and the rest is intact', async ({
  openApp,
}) => {
  const phone = await openApp({ guest: { records: completedUpTo(3) } });
  await expect(phone.see('total-score')).toHaveText('300');
  const key = 'learner/guest/progress/dari-2';
  const cutShort = (await allStored(phone))[key].slice(0, 60);
  await phone.page.evaluate(entry => localStorage.setItem(...entry), [key, cutShort]);

  await phone.restart();
  await expect(phone.see('storage-problem')).toContainText('set aside');
  await expect(phone.see('total-score')).toHaveText('200');
  await phone.openLesson('dari-2');
  expect(Object.values(await allStored(phone))).toContain(cutShort);
});

test('full storage is reported, and the work is saved once there is room', async ({ openApp }) => {
  const phone = await openApp({ guest: { records: [watched('quran-1')] } });
  await phone.openLesson('quran-1');
  await phone.page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {}
    }
  });
  await phone.tap('play-games');
  await phone.playGame();
  await expect(phone.see('storage-problem')).toContainText('full');
  await expect(phone.text('Lesson 2 is open')).toBeVisible();

  await phone.setInBackground(true);
  await phone.page.evaluate(() => localStorage.removeItem('filler'));
  await phone.setInBackground(false);
  await expect(phone.see('storage-problem')).toBeHidden();
  await phone.restart();
  await expect(phone.see('total-score')).toHaveText('100');
});

test('storage that cannot be read is reported, and nothing in it is overwritten', async ({
  openApp,
}) => {
  const breakReads = () => {
    Storage.prototype.getItem = () => {
      throw new DOMException('denied', 'SecurityError');
    };
  };
  const phone = await openApp({
    guest: { records: completedUpTo(1) },
    prepare: page => page.addInitScript(breakReads),
  });
  await phone.tap('language-en');
  await expect(phone.see('storage-problem')).toContainText('cannot be read');
  const before = await allStored(phone);

  await phone.tap('go-guest', 'guest-start');
  await phone.fillProfile();
  await phone.tap('save');
  await phone.openLesson('dari-1');
  await expect(phone.see('download')).toBeDisabled();
  expect(await allStored(phone)).toEqual(before);
  expect(before['learner/guest/progress/dari-1']).toContain('completed');
});

test('a render error shows a translated screen with a way back', async ({ openApp }) => {
  const phone = await openApp({
    guest: { profile: { uiLanguage: 'ps' }, records: completedUpTo(1) },
  });
  await expect(phone.see('continue')).toBeVisible();
  // The profile sorts its provinces while it renders.
  await phone.page.evaluate(() => delete String.prototype.localeCompare);
  await phone.tap('go-profile');
  await expect(phone.text('یوه ستونزه پېښه شوه')).toBeVisible();

  await phone.tap('go-village');
  await expect(phone.see('total-score')).toHaveText('۱۰۰');
});

test('on a network that never answers, the Village opens and calls end in a retry message', async ({
  openApp,
}) => {
  const phone = await openApp({ guest: {} });
  await expect(phone.see('continue')).toBeVisible();
  for (const address of [SERVER, '**/media/**']) await phone.page.route(address, () => {});

  await phone.restart();
  await phone.tap('continue');
  await expect(phone.text('The games did not load.')).toBeVisible({ timeout: 20_000 });
  await expect(phone.see('out-of-reach').getByTestId('retry')).toBeVisible();
});

test('a second tab starts afresh instead of overwriting what the first has earned', async ({
  openApp,
}) => {
  const phone = await openApp({ guest: { records: [watched('quran-1')] } });
  const otherTab = await phone.page.context().newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByTestId('total-score')).toHaveText('0');

  await phone.restart();
  await phone.tap('continue', 'play-games');
  await phone.playGame();
  await otherTab.evaluate(() => setTimeout(() => window.dispatchEvent(new Event('focus'))));
  await expect(otherTab.getByTestId('total-score')).toHaveText('100');
});
