import { expect } from '@playwright/test';

import { createAccount, loseReplies, onServer, SERVER } from './support/accounts';
import { completed, completedUpTo } from './support/samples';
import { test } from './support/test';
import { randomPhone } from '../../dev/stack/createAccount';
import { callFunction, latestCode, signIn } from '../support/emulator';

const inPersianDigits = text => text.replace(/\d/g, digit => '۰۱۲۳۴۵۶۷۸۹'[digit]);
const statesOn = async number =>
  Object.values((await onServer(number)).records).map(
    ({ lessonId, state }) => `${lessonId} ${state}`
  );
const THREE_COMPLETED = ['dari-1 completed', 'dari-2 completed', 'dari-3 completed'];

const startUpgrade = async (openApp, records) => {
  const phone = await openApp({ guest: { records } });
  await phone.tap('go-profile', 'create-account');
  return phone;
};

test('a number that is short or foreign gets an error that names the cause, and nothing is sent', async ({
  openApp,
}) => {
  const calls = [];
  const phone = await openApp({
    prepare: page => page.on('request', request => calls.push(request.url())),
  });
  await phone.tap('language-en', 'go-sign-up');
  for (const [typed, cause] of [
    ['+9370123456', 'too short'],
    ['+989121234567', 'Only Afghan numbers'],
  ]) {
    await phone.see('phone').fill(typed);
    await phone.tap('send-code');
    await expect(phone.page.getByRole('alert')).toContainText(cause);
  }
  expect(calls.filter(url => SERVER.test(url))).toEqual([]);
});

test('a newcomer signs up in Persian digits with the code on screen, and stays signed in', async ({
  openApp,
}) => {
  const number = randomPhone();
  const phone = await openApp();
  await phone.tap('language-ps', 'go-sign-up');
  await phone.requestCode(inPersianDigits(number.replace('+93', '0')));
  const code = await latestCode(number);
  await expect(phone.see('sms')).toContainText(code);
  await expect(phone.see('code')).toHaveAttribute('autocomplete', 'one-time-code');

  await phone.see('code').fill(inPersianDigits(`${code.slice(0, 3)} ${code.slice(3)}`));
  await phone.tap('verify');
  await phone.fillProfile({ name: 'گل‌مکی' });
  await phone.tap('save');
  await phone.expectSynced();
  expect((await onServer(number)).profile).toMatchObject({
    displayName: 'گل‌مکی',
    age: 12,
    uiLanguage: 'ps',
  });

  await phone.restart();
  await phone.tap('go-profile');
  await expect(phone.see('phone-number')).toContainText(number.slice(-4));
});

test('resending waits a minute, the number can be corrected, and five wrong codes start the long wait', async ({
  openApp,
}) => {
  const [mistyped, number] = [randomPhone(), randomPhone()];
  const phone = await openApp({ prepare: page => page.clock.install() });
  await phone.tap('language-en', 'go-login');
  await phone.requestCode(mistyped);
  await expect(phone.see('resend')).toBeDisabled();
  await phone.page.clock.fastForward(61_000);
  await expect(phone.see('resend')).toBeEnabled();

  await phone.tap('change-number');
  await expect(phone.see('phone')).toHaveValue(mistyped);
  await phone.requestCode(number);
  await phone.see('code').fill((await latestCode(number)) === '000000' ? '111111' : '000000');
  for (let tries = 1; tries <= 5; tries++) {
    await Promise.all([phone.page.waitForResponse('**/verifyCode'), phone.tap('verify')]);
    await expect(phone.page.getByRole('alert')).toContainText(
      tries < 5 ? 'not right' : /Try again in 1[45]:/
    );
  }
  await expect(phone.see('verify')).toBeDisabled();
});

test('a server that is away gets a retry message, and the same code works when it is back', async ({
  openApp,
}) => {
  const number = randomPhone();
  const phone = await openApp();
  await phone.tap('language-en', 'go-login');
  await phone.requestCode(number);
  await phone.page.route(/signInWithCustomToken/, route => route.abort(), { times: 1 });
  await phone.see('code').fill(await latestCode(number));
  await phone.tap('verify');
  await expect(phone.page.getByRole('alert')).toContainText('try again');

  await phone.tap('verify');
  await expect(phone.see('name')).toBeVisible();
});

test("creating an account puts a guest's three lessons and profile on the server", async ({
  openApp,
}) => {
  const number = randomPhone();
  const phone = await startUpgrade(openApp, completedUpTo(3));
  await phone.enterCodeFor(number);
  await phone.expectSynced();

  await expect(phone.see('total-score')).toHaveText('300');
  expect(await statesOn(number)).toEqual(THREE_COMPLETED);
  expect((await onServer(number)).profile).toMatchObject({
    displayName: 'Learner',
    isGuest: false,
  });
  await expect.poll(() => phone.record('dari-1')).toBeUndefined();
});

test('an upgrade that is cut off, then loses its reply, goes on by itself and asks nothing', async ({
  openApp,
}) => {
  const number = randomPhone();
  const phone = await startUpgrade(openApp, completedUpTo(3));
  await phone.page.route('**/claimGuest', route => route.abort());
  await phone.enterCodeFor(number);
  await expect(phone.see('sync-waiting')).toBeVisible();
  await expect(phone.see('total-score')).toHaveText('300');

  await phone.page.goto('about:blank');
  await phone.page.unroute('**/claimGuest');
  await loseReplies(phone.page, 'claimGuest');
  await phone.page.goto('/');
  await phone.expectSynced();
  expect(await statesOn(number)).toEqual(THREE_COMPLETED);
});

for (const [keep, total] of [
  ['higher', '280'],
  ['server', '140'],
]) {
  test(`a guest whose number has an account sees both records, and keeping the ${keep} gives ${total}`, async ({
    openApp,
  }) => {
    const number = await createAccount([completed('dari-1', 60), completed('math-1', 80)]);
    const phone = await startUpgrade(openApp, completedUpTo(2));
    await phone.enterCodeFor(number);
    await expect(phone.see('server-record')).toContainText('Lessons: 2 · Score: 140');

    await phone.page.reload();
    await expect(phone.see('guest-record')).toContainText('Lessons: 2 · Score: 200');
    await phone.tap(`keep-${keep}`);
    await phone.expectSynced();
    await expect(phone.see('total-score')).toHaveText(total);
  });
}

test('deleting the account clears both phones, and the number then starts an empty profile', async ({
  openApp,
}) => {
  const number = await createAccount(completedUpTo(1));
  const [phone, other] = [await openApp(), await openApp()];
  await other.logIn(number);
  await expect(other.see('total-score')).toHaveText('100');
  await phone.logIn(number);
  await phone.openLesson('dari-1');
  await phone.downloadLesson();

  await phone.page.route('**/deleteAccount', route => route.abort(), { times: 1 });
  await phone.tap('back', 'back', 'go-profile', 'delete-account', 'confirm');
  await expect(phone.text('The server did not answer')).toBeVisible();
  expect(await phone.files()).not.toEqual([]);

  await phone.tap('confirm');
  await expect(phone.see('go-login')).toBeVisible();
  expect(await onServer(number)).toBeNull();
  await expect.poll(phone.files).toEqual([]);

  await other.setInBackground(true);
  await other.setInBackground(false);
  await expect(other.see('go-login')).toBeVisible();
  await expect.poll(() => other.stored(`learner/${number}/progress/dari-1`)).toBeUndefined();

  await phone.logIn(number);
  await expect(phone.see('name')).toHaveValue('');
  await phone.tap('later');
  await expect(phone.see('total-score')).toHaveText('0');
});

test("a guest's work returns with the Guest button after a logout, and not after deletion", async ({
  openApp,
}) => {
  const phone = await openApp({ guest: { records: completedUpTo(2) } });
  await phone.tap('go-profile', 'log-out', 'go-guest', 'guest-start');
  await expect(phone.see('total-score')).toHaveText('200');

  await phone.tap('go-profile', 'delete-account', 'confirm', 'go-guest', 'guest-start', 'later');
  await expect(phone.see('total-score')).toHaveText('0');
});

test('a phone that was off when its account was deleted clears its copy at launch', async ({
  openApp,
}) => {
  const number = await createAccount(completedUpTo(1));
  const phone = await openApp();
  await phone.logIn(number);
  await expect(phone.see('total-score')).toHaveText('100');
  await phone.page.goto('about:blank');
  await callFunction('deleteAccount', {}, (await signIn(number)).idToken);

  await phone.page.goto('/');
  await expect(phone.see('go-login')).toBeVisible({ timeout: 30_000 });
  await expect.poll(() => phone.stored(`learner/${number}/profile`)).toBeUndefined();
});

test('deleting during an upgrade whose replies were lost removes the account from the server', async ({
  openApp,
}) => {
  const number = randomPhone();
  const phone = await startUpgrade(openApp, completedUpTo(3));
  await loseReplies(phone.page, 'claimGuest', Infinity);
  await phone.enterCodeFor(number);
  await expect.poll(() => statesOn(number)).toEqual(THREE_COMPLETED);

  await phone.tap('go-profile', 'delete-account');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tap('confirm');
  await expect(phone.see('go-login')).toBeVisible({ timeout: 30_000 });
  expect(await onServer(number)).toBeNull();
});

test('a sign-in that ends after a guest has taken the phone does not claim that guest', async ({
  openApp,
}) => {
  const number = randomPhone();
  const phone = await openApp({ guest: { records: completedUpTo(3) } });
  await phone.tap('go-profile', 'log-out', 'go-sign-up');
  await phone.requestCode(number);
  const heldCall = new Promise(hold => phone.page.route('**/verifyCode', hold));
  await phone.see('code').fill(await latestCode(number));
  await phone.tap('verify', 'back', 'go-guest', 'guest-start');
  await expect(phone.see('total-score')).toHaveText('300');

  await (await heldCall).continue();
  await expect(phone.see('sms')).toBeHidden();
  await phone.tap('go-profile');
  await expect(phone.see('create-account')).toBeVisible();
  expect(await statesOn(number)).toEqual([]);
});
