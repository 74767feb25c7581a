import { expect } from '@playwright/test';

import { test } from './support/test';

const openSetup = async openApp => {
  const phone = await openApp();
  await phone.tap('language-en', 'go-guest', 'guest-start');
  return phone;
};

test('tapping a lesson without a province redirects to setup, and Save goes on to the lesson', async ({
  openApp,
}) => {
  const phone = await openSetup(openApp);
  await phone.fillProfile({ name: 'گل‌مکی', age: '۱۲', province: '' });
  await phone.tap('later', 'house-math', 'lesson-math-1');

  await expect(phone.see('profile-required')).toBeVisible();
  await expect(phone.text('Choose your province.')).toBeVisible();
  await expect(phone.see('name')).toHaveValue('گل‌مکی');
  await expect(phone.see('age')).toHaveValue('12');

  await phone.see('province').selectOption('AF-BAM');
  await phone.tap('save');
  await expect(phone.text('Mathematics · Lesson 1')).toBeVisible();
});

test('Continue with an incomplete profile meets the same gate, and Later leads to the Village', async ({
  openApp,
}) => {
  const phone = await openSetup(openApp);
  await phone.tap('later', 'continue');
  await expect(phone.see('profile-required')).toBeVisible();
  await phone.tap('later');
  await expect(phone.see('house-dari')).toBeVisible();
  expect(await phone.record('dari-1')).toBeUndefined();
});

test('saving bad fields shows an error beside each, and keeps what was typed', async ({
  openApp,
}) => {
  const phone = await openSetup(openApp);
  for (const age of ['8', '100', '12.5']) {
    await phone.fillProfile({ name: '   ', age });
    await phone.tap('save');
    await expect(phone.text('Type a name of 2 to 40 letters.')).toBeVisible();
    await expect(phone.text('Type a whole number from 9 to 99.')).toBeVisible();
  }

  await phone.tap('language-fa-AF');
  await expect(phone.see('age')).toHaveValue('12.5');
  await expect(phone.text('از ۹ تا ۹۹ بنویسید.')).toBeVisible();
});

test('a name that looks like markup is stored and shown as typed', async ({ openApp }) => {
  const phone = await openSetup(openApp);
  await phone.fillProfile({ name: '<b>A</b> %{n}', age: ' ١٢ ' });
  await phone.tap('save');
  await expect(phone.see('house-dari')).toBeVisible();
  await phone.restart();
  await phone.tap('go-profile');
  await expect(phone.see('name')).toHaveValue('<b>A</b> %{n}');
  await expect(phone.see('age')).toHaveValue('12');
});

test('going back from an edited profile asks first', async ({ openApp }) => {
  const phone = await openApp({ guest: {} });
  await phone.tap('go-profile');
  await phone.see('name').fill('Changed');
  await phone.tap('language-ps', 'back', 'cancel');
  await expect(phone.see('name')).toHaveValue('Changed');

  await phone.tap('back', 'confirm', 'go-profile');
  await expect(phone.see('name')).toHaveValue('Learner');
});
