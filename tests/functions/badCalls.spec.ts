import { expect } from '@playwright/test';

import { MAX_RECORDS_PER_ACCOUNT, MAX_RECORDS_PER_MERGE } from '@/domain/calls';
import { progressPath } from '@/domain/serverDocuments';

import { callFunction } from '../support/emulator';
import { test } from './support/deployment';
import {
  completed,
  GUEST_PROFILE,
  guestWith,
  manyRecords,
  record,
  signInLearner,
} from './support/learner';
import { outcomeOf } from './support/outcome';

const phone = '+93701234567';
const game = id => ({ id, best: 0, passed: false });

const BAD_RECORDS = {
  'no record': null,
  'a score of 101': completed('a', 101),
  'a negative position': record('a', { videoPositionSec: -1 }),
  'an unknown state': { ...record('a'), state: 'mastered' },
  'an empty lesson id': record(''),
  'a path as lesson id': record('a/b/c'),
  'a dot as lesson id': record('.'),
  'two dots as lesson id': record('..'),
  'a reserved lesson id': record('__a__'),
  'half an emoji as lesson id': record('\ud83d'),
  'a long lesson id': record('a'.repeat(201)),
  'a long game id': record('a', { games: [game('g'.repeat(201))] }),
  '51 games': record('a', { games: Array.from({ length: 51 }, (_, index) => game(`g${index}`)) }),
};

test('uploading, with one bad record among good ones, is refused and writes nothing', async () => {
  const learner = await signInLearner();
  const before = await learner.writeTimes();

  for (const [fault, bad] of Object.entries(BAD_RECORDS)) {
    const records = [completed('good', 80), bad];
    expect(await outcomeOf(learner.merge(...records)), fault).toBe('invalid');
    expect(await outcomeOf(learner.claim(guestWith(records))), fault).toBe('invalid');
  }
  expect(await learner.writeTimes()).toEqual(before);
});

test('calling, with a malformed or oversized request, is refused and writes nothing', async () => {
  const learner = await signInLearner();
  const before = await learner.writeTimes();

  for (const [name, data] of [
    ['mergeProgress', null],
    ['mergeProgress', { progress: 'all' }],
    ['mergeProgress', { progress: manyRecords(MAX_RECORDS_PER_MERGE + 1) }],
    ['mergeProgress', { progress: Array(500_000).fill({}) }],
    ['claimGuest', guestWith(manyRecords(MAX_RECORDS_PER_ACCOUNT + 1))],
    ['claimGuest', { ...guestWith([]), guestId: 'a/b/c' }],
    ['claimGuest', { ...guestWith([]), keep: 'guest' }],
    ['claimGuest', { ...guestWith([]), profile: { ...GUEST_PROFILE, age: 8 } }],
    ['deleteAccount', 'everyone'],
  ] as const) {
    expect(await outcomeOf(callFunction(name, data, learner.idToken)), name).toBe('invalid');
  }
  expect(await learner.writeTimes()).toEqual(before);
});

test('calling, signed out or with a bad number or code, writes and sends nothing', async ({
  deploy,
  relay,
}) => {
  const server = deploy();

  for (const [name, data, reason] of [
    ['requestCode', null, 'invalid'],
    ['requestCode', { phone: 701234567 }, 'invalid'],
    ['requestCode', { phone: '+9370123456' }, 'invalid'],
    ['requestCode', { phone: '+989121234567' }, 'invalid'],
    ['requestCode', { phone: `${phone},other@sms.example` }, 'invalid'],
    ['requestCode', { phone: phone.padEnd(100_000) }, 'invalid'],
    ['verifyCode', { phone }, 'invalid'],
    ['verifyCode', { phone, code: '12345' }, 'invalid'],
    ['verifyCode', { phone, code: '123456' }, 'codeExpired'],
    ['mergeProgress', { progress: manyRecords(1) }, 'signedOut'],
    ['claimGuest', guestWith(manyRecords(1)), 'signedOut'],
    ['deleteAccount', {}, 'signedOut'],
  ] as const) {
    expect(await outcomeOf(server.call(name, data)), name).toBe(reason);
  }
  expect(await server.db.listCollections()).toEqual([]);
  expect(relay.mail).toEqual([]);
});

test('calling over HTTP, without a token, answers with the status and the reason', async () => {
  await expect(callFunction('deleteAccount', {})).rejects.toMatchObject({
    status: 'UNAUTHENTICATED',
    details: { reason: 'signedOut' },
  });
});

test('uploading, to a full account, refuses new lessons and still raises old ones', async ({
  deploy,
  relay,
}) => {
  test.slow();
  const server = deploy();
  await server.call('requestCode', { phone });
  const { profile } = await server.call('verifyCode', { phone, code: relay.latestCode() });
  const upload = (name, progress) =>
    outcomeOf(server.call(name, { ...guestWith(progress), keep: 'higher' }, { uid: profile.id }));

  expect(await upload('claimGuest', manyRecords(MAX_RECORDS_PER_ACCOUNT))).toBe('ok');
  expect(await upload('mergeProgress', [record('one-more')])).toBe('invalid');
  expect(await upload('claimGuest', [record('one-more')])).toBe('invalid');
  expect(await upload('mergeProgress', [completed('lesson-0', 100)])).toBe('ok');
  const stored = await server.db.collection(progressPath(profile.id)).count().get();
  expect(stored.data().count).toBe(MAX_RECORDS_PER_ACCOUNT);
});
