import { expect, test } from '@playwright/test';

import { MAX_RECORDS_PER_MERGE } from '@/domain/calls';

import {
  completed,
  GUEST_PROFILE,
  guestWith,
  manyRecords,
  record,
  signInLearner,
} from './support/learner';

const OWN_PROFILE = { displayName: 'Zahra', age: 30, provinceCode: 'AF-HER' };

const accountAndGuest = async () => {
  const learner = await signInLearner();
  await learner.profile.update(OWN_PROFILE);
  await learner.merge(completed('a', 100), completed('b', 60));
  const guest = guestWith([completed('a', 70), completed('b', 90), record('c', { bestScore: 40 })]);
  return { learner, guest };
};

test("claiming, into a new account, takes the guest's profile and lessons", async () => {
  const learner = await signInLearner();

  const reply = await learner.claim({
    ...guestWith(manyRecords(3)),
    profile: { ...GUEST_PROFILE, phone: '+93700000000' },
  });

  const profile = { ...GUEST_PROFILE, id: learner.uid, phone: learner.phone };
  expect(reply).toMatchObject({ status: 'claimed', kept: 'higher', profile });
  expect((await learner.profile.get()).data()).toMatchObject(profile);
  expect((await learner.progress.get()).docs.map(doc => doc.data())).toMatchObject(
    Array(3).fill({ profileId: learner.uid, state: 'completed' })
  );
});

test("claiming, when the guest left a field unset, keeps the account's value", async () => {
  const learner = await signInLearner();
  await learner.profile.update({ age: 30 });

  await learner.claim({ ...guestWith([]), profile: { ...GUEST_PROFILE, age: null } });

  expect((await learner.profile.get()).data()).toMatchObject({ ...GUEST_PROFILE, age: 30 });
});

test('claiming, into an account in use, shows both standings and writes nothing', async () => {
  const { learner, guest } = await accountAndGuest();
  const before = await learner.writeTimes();

  expect(await learner.claim(guest)).toEqual({
    status: 'choose',
    server: { lessons: 2, score: 160 },
    guest: { lessons: 2, score: 200 },
  });
  expect(await learner.writeTimes()).toEqual(before);
});

for (const [what, prepare] of Object.entries({
  'a complete profile': learner => learner.profile.update(OWN_PROFILE),
  'some progress': learner => learner.merge(record('a')),
})) {
  test(`claiming, into an account with only ${what}, asks`, async () => {
    const learner = await signInLearner();
    await prepare(learner);

    expect(await learner.claim(guestWith([]))).toMatchObject({ status: 'choose' });
  });
}

for (const [keep, scores] of Object.entries({
  server: { a: 100, b: 60 },
  higher: { a: 100, b: 90, c: 40 },
})) {
  test(`claiming, with the choice "${keep}", follows it and asks nothing on a retry`, async () => {
    const { learner, guest } = await accountAndGuest();

    const reply = await learner.claim({ ...guest, keep });

    expect(reply).toMatchObject({ status: 'claimed', kept: keep, profile: OWN_PROFILE });
    expect(await learner.claim(guest)).toEqual(reply);
    expect(await learner.storedScores()).toEqual(scores);
  });
}

for (const choices of [
  ['server', 'higher'],
  ['higher', 'server'],
]) {
  test(`claiming, with ${choices.join(' and then ')}, keeps the guest's work`, async () => {
    const { learner, guest } = await accountAndGuest();
    await learner.claim({ ...guest, keep: choices[0] });

    expect(await learner.claim({ ...guest, keep: choices[1] })).toMatchObject({ kept: 'higher' });
    expect(await learner.storedScores()).toEqual({ a: 100, b: 90, c: 40 });
  });
}

test('claiming again, after a lost reply and more lessons, takes those too', async () => {
  const learner = await signInLearner();
  const guest = guestWith([completed('a', 60)]);
  await learner.claim(guest);

  await learner.claim({ ...guest, progress: [completed('a', 90), completed('b', 70)] });

  expect(await learner.storedScores()).toEqual({ a: 90, b: 70 });
});

test('claiming again, when only the first chunk was stored, stores the rest', async () => {
  const learner = await signInLearner();
  const guest = guestWith(manyRecords(2 * MAX_RECORDS_PER_MERGE + 1));
  await learner.claim({ ...guest, progress: guest.progress.slice(0, MAX_RECORDS_PER_MERGE) });

  expect(await learner.claim(guest)).toMatchObject({ status: 'claimed', kept: 'higher' });
  expect((await learner.progress.count().get()).data().count).toBe(guest.progress.length);
});

test('claiming, twice at the same moment, asks nothing either time', async () => {
  const learner = await signInLearner();
  const guest = guestWith([completed('a', 60)]);

  const replies = await Promise.all([learner.claim(guest), learner.claim(guest)]);

  expect(replies).toMatchObject([{ status: 'claimed' }, { status: 'claimed' }]);
  expect(await learner.storedScores()).toEqual({ a: 60 });
});

test('claiming, for a second guest, asks although the first was not asked', async () => {
  const learner = await signInLearner();
  await learner.claim(guestWith([completed('a', 60)]));

  expect(await learner.claim(guestWith([]))).toMatchObject({ status: 'choose' });
});
