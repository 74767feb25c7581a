import { expect } from '@playwright/test';

import { test } from './support/test';

test('a newcomer becomes a guest, earns lesson 2 with 8 of 10, and keeps it after a restart', async ({
  openApp,
}) => {
  const phone = await openApp();
  await phone.tap('language-en', 'go-guest', 'guest-start');
  await expect(phone.see('province').locator('option[value^="AF-"]')).toHaveCount(34);
  await phone.fillProfile();
  await phone.tap('save', 'house-dari', 'lesson-dari-2');
  await phone.expectLesson('dari-2', 'locked');
  await expect(phone.see('play-pause')).toBeHidden();

  await phone.tap('lesson-dari-1');
  await phone.watchTo(0.5 * 28);
  await expect(phone.see('play-games')).toBeDisabled();
  await phone.watchTo(0.92 * 28);
  await phone.tap('play-games');
  await phone.playGame({ wrong: 2 });

  await expect(phone.see('score')).toHaveText('80');
  await expect(phone.see('stars')).toHaveAccessibleName('2 of 3 stars');
  await expect(phone.text('8 of 10 correct')).toBeVisible();
  await expect(phone.text('Lesson 2 is open')).toBeVisible();

  await phone.restart();
  await expect(phone.see('total-score')).toHaveText('80');
  await expect(phone.see('house-dari')).toHaveAccessibleName('Dari, 8%');
  await phone.tap('house-dari');
  await phone.expectLesson('dari-1', 'completed, 2 of 3 stars');
  await phone.tap('lesson-dari-2');
  await expect(phone.see('title')).toHaveText('The letter Be');
});

test('switching from English to Pashto in the Village changes labels and direction at once', async ({
  openApp,
}) => {
  const phone = await openApp({ guest: {} });
  const sideOfProfile = async () =>
    (await phone.see('go-profile').boundingBox()).x < 180 ? 'left' : 'right';
  await expect(phone.see('continue')).toContainText('Start');
  expect(await sideOfProfile()).toBe('left');

  await phone.tap('change-language', 'language-ps');
  await expect(phone.see('continue')).toContainText('پیل');
  await expect(phone.see('total-score')).toHaveText('۰');
  await expect(phone.page.locator('html')).toHaveAttribute('lang', 'ps');
  expect(await sideOfProfile()).toBe('right');

  await phone.restart();
  expect(await sideOfProfile()).toBe('right');
});

test('Welcome speaks Pashto over birdsong from the first tap, except muted or in the background', async ({
  openApp,
}) => {
  const phone = await openApp();
  const greeting = name =>
    expect.arrayContaining([
      expect.stringContaining(`/ps/${name}.`),
      expect.stringContaining('ambience'),
    ]);
  await expect(phone.see('go-guest')).toBeVisible();
  expect(await phone.heard()).toEqual([]);

  await phone.tap('language-en');
  await expect.poll(phone.hearing).toEqual(greeting('welcome'));
  await phone.setInBackground(true);
  await expect.poll(phone.hearing).toEqual([]);
  await phone.setInBackground(false);

  for (const [button, clip] of [
    ['go-sign-up', 'signUp'],
    ['go-login', 'login'],
    ['go-guest', 'guest'],
  ]) {
    await phone.tap(button);
    await expect.poll(phone.hearing).toEqual(greeting(clip));
    expect(await phone.hearing()).toHaveLength(2);
    await phone.tap('back');
  }

  await phone.tap('mute');
  await expect.poll(phone.hearing).toEqual([]);
  await phone.tap('guide');
  await expect.poll(phone.hearing).toEqual([expect.stringContaining('/en/welcome.')]);
});

test('the speech bubble guides in the interface language, one voice at a time, on its own screen', async ({
  openApp,
}) => {
  const phone = await openApp({ guest: { profile: { uiLanguage: 'fa-AF' } } });
  await phone.tap('guide');
  await expect.poll(phone.hearing).toEqual([expect.stringContaining('/fa/village.')]);

  await phone.tap('continue');
  await phone.expectLoaded();
  expect(await phone.hearing()).toEqual([]);

  await phone.play(1);
  await phone.tap('guide');
  await expect.poll(phone.hearing).toEqual([expect.stringContaining('/fa/lesson.')]);
  await expect(phone.video()).toHaveJSProperty('paused', true);

  await phone.tap('play-pause');
  expect(await phone.hearing()).toEqual([]);
});
