import { expect, test } from '@playwright/test';

import { CALLS } from '@/domain/calls';
import { profileDocumentSchema, profilePath } from '@/domain/serverDocuments';

import { adminFirestore, callFunction, latestCode, readInbox, signIn } from '../support/emulator';
import { otherThan } from './support/learner';
import { outcomeOf, race, refusalOf } from './support/outcome';
import { randomPhone } from '../../dev/stack/createAccount';

const messagesTo = async phone => (await readInbox()).filter(({ to }) => to.startsWith(phone));

const requestFor = async (phone = randomPhone()) => {
  await callFunction('requestCode', { phone });
  return { phone, code: await latestCode(phone) };
};

test('requesting a code, as people type a number, mails the code and nothing else', async () => {
  const phone = randomPhone();
  const typed = `\u200e0${phone.slice(3)}`.replace(/\d/g, digit => '۰۱۲۳۴۵۶۷۸۹'[digit]);

  expect(await callFunction('requestCode', { phone: typed })).toEqual({ resendAfterSec: 60 });
  expect(await messagesTo(phone)).toMatchObject([{ text: expect.stringMatching(/^Code: \d{6}$/) }]);
});

test('requesting a code, within a minute of the last, answers with the wait', async () => {
  const { phone } = await requestFor();

  const refusal = await refusalOf(callFunction('requestCode', { phone }));

  expect(refusal.reason).toBe('resendWait');
  expect(refusal.retryAfterSec).toBeGreaterThan(0);
  expect(refusal.retryAfterSec).toBeLessThanOrEqual(60);
});

test('requesting a code, four times at the same moment, sends one that works', async () => {
  const phone = randomPhone();

  const outcomes = await race(4, () => callFunction('requestCode', { phone }));

  expect(outcomes).toEqual(['ok', 'resendWait', 'resendWait', 'resendWait']);
  expect(await messagesTo(phone)).toHaveLength(1);
  const code = await latestCode(phone);
  expect(await outcomeOf(callFunction('verifyCode', { phone, code }))).toBe('ok');
});

test('signing in, before the right code, answers alike with and without an account', async () => {
  const known = randomPhone();
  await signIn(known);
  const answersTo = async phone => [
    await refusalOf(callFunction('verifyCode', { phone, code: '123456' })),
    await callFunction('requestCode', { phone }),
    await refusalOf(
      callFunction('verifyCode', { phone, code: otherThan(await latestCode(phone)) })
    ),
  ];

  expect(await answersTo(known)).toEqual(await answersTo(randomPhone()));
});

test('verifying, for a new number, creates a blank profile in the chosen language', async () => {
  const { phone, code } = await requestFor();
  const preferences = { uiLanguage: 'ps', audioMuted: true };

  const reply = await callFunction('verifyCode', {
    phone,
    code,
    preferences: { ...preferences, role: 'admin' },
  });

  const { profile } = CALLS.verifyCode.reply.parse(reply);
  expect(profile).toMatchObject({ ...preferences, phone, isGuest: false, displayName: null });
  expect(profile.authSubject).toBe(profile.id);
  const { formatVersion, ...stored } = (
    await adminFirestore().doc(profilePath(profile.id)).get()
  ).data();
  expect(formatVersion).toBe(1);
  expect(profileDocumentSchema.strict().parse(stored)).toEqual({ ...profile, progressSyncedAt: 0 });
});

test('verifying, for a known number, opens its account and keeps its language', async () => {
  const phone = randomPhone();
  const { uid } = await signIn(phone);

  const { profile } = await callFunction('verifyCode', {
    ...(await requestFor(phone)),
    preferences: { uiLanguage: 'en', audioMuted: true },
  });

  expect(profile).toMatchObject({ id: uid, uiLanguage: 'fa-AF', audioMuted: false });
});

test('verifying, with a code that was used, is refused', async () => {
  const sent = await requestFor();
  await callFunction('verifyCode', sent);

  expect(await outcomeOf(callFunction('verifyCode', sent))).toBe('codeExpired');
});

test('verifying, three times at the same moment, signs in once and makes one profile', async () => {
  const sent = await requestFor();

  const outcomes = await race(3, () => callFunction('verifyCode', sent));

  expect(outcomes).toEqual(['codeExpired', 'codeExpired', 'ok']);
  const profiles = adminFirestore().collection('profiles').where('phone', '==', sent.phone);
  expect((await profiles.get()).size).toBe(1);
});

test('verifying, with six wrong codes at the same moment, counts each and locks', async () => {
  const { phone, code } = await requestFor();

  const outcomes = await race(6, () =>
    callFunction('verifyCode', { phone, code: otherThan(code) })
  );

  expect(outcomes).toEqual(['locked', 'locked', ...Array(4).fill('wrongCode')]);
  expect(await outcomeOf(callFunction('verifyCode', { phone, code }))).toBe('locked');
});
