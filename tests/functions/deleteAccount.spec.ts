import { expect, test } from '@playwright/test';

import { originOf, PROJECT_ID } from '../../dev/stack/addresses';
import { jsonPost, requestJson } from '../../dev/stack/request';
import { adminFirestore, callFunction } from '../support/emulator';
import { completed, guestWith, manyRecords, signInLearner } from './support/learner';
import { outcomeOf } from './support/outcome';

const NOTHING = { documents: 0, links: 0, authUsers: 0 };

const linksTo = uid => adminFirestore().collection('phoneLinks').where('uid', '==', uid).get();

const remainsOf = async ({ uid, writeTimes }) => {
  const { users = [] } = await requestJson(
    `${originOf('auth')}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:lookup`,
    jsonPost({ localId: [uid] }, { Authorization: 'Bearer owner' })
  );
  return {
    documents: Object.keys(await writeTimes()).length,
    links: (await linksTo(uid)).size,
    authUsers: users.length,
  };
};

const learnerWithLessons = async () => {
  const learner = await signInLearner();
  await learner.claim(guestWith(manyRecords(3)));
  return learner;
};

test("deleting, with lessons stored, removes the whole account and nobody else's", async () => {
  const [learner, other] = [await learnerWithLessons(), await learnerWithLessons()];

  await learner.deleteAccount();

  expect(await remainsOf(learner)).toEqual(NOTHING);
  expect(await remainsOf(other)).toEqual({ documents: 5, links: 1, authUsers: 1 });
});

test('signing in, right after a deletion, starts an empty profile under a new id', async () => {
  const deleted = await learnerWithLessons();
  await deleted.deleteAccount();

  const fresh = await signInLearner(deleted.phone);

  expect(fresh.uid).not.toBe(deleted.uid);
  expect((await fresh.profile.get()).get('displayName')).toBeNull();
  expect(await fresh.storedScores()).toEqual({});
});

test("deleting again, after a lost reply, succeeds and spares the number's new account", async () => {
  const deleted = await learnerWithLessons();
  await deleted.deleteAccount();
  const fresh = await signInLearner(deleted.phone);

  expect(await deleted.deleteAccount()).toEqual({});
  expect(await remainsOf(fresh)).toEqual({ documents: 1, links: 1, authUsers: 1 });
});

for (const [step, removeUpToCut] of Object.entries({
  profile: ({ profile }) => profile.delete(),
  progress: ({ profile }) => adminFirestore().recursiveDelete(profile),
})) {
  test(`deleting again, when cut off after the ${step}, removes the rest`, async () => {
    const learner = await learnerWithLessons();
    await (await linksTo(learner.uid)).docs[0].ref.delete();
    await removeUpToCut(learner);

    await learner.deleteAccount();

    expect(await remainsOf(learner)).toEqual(NOTHING);
  });
}

test('syncing, from a second phone after a deletion, brings nothing back', async () => {
  const first = await learnerWithLessons();
  const second = await signInLearner(first.phone);
  await first.deleteAccount();

  expect(await outcomeOf(second.merge(completed('a', 100)))).toBe('accountGone');
  expect(await outcomeOf(second.merge())).toBe('accountGone');
  expect(await outcomeOf(second.claim(guestWith(manyRecords(1))))).toBe('accountGone');
  expect(await remainsOf(second)).toEqual(NOTHING);
});

test('deleting, at the same moment as a sync, leaves nothing', async () => {
  const learner = await learnerWithLessons();

  await Promise.all([outcomeOf(learner.merge(...manyRecords(100))), learner.deleteAccount()]);

  expect(await remainsOf(learner)).toEqual(NOTHING);
});

test('asking, signed out, whether an account exists tells only that, and only by its uid', async () => {
  const learner = await learnerWithLessons();
  const ask = uid => callFunction('accountExists', { uid });
  expect(await ask(learner.uid)).toEqual({ exists: true });
  expect(await outcomeOf(ask(`${learner.uid}/progress/lesson`))).toBe('invalid');

  await learner.deleteAccount();

  expect(await ask(learner.uid)).toEqual({ exists: false });
});
