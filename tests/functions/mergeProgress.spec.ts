import { expect, test } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';

import { MAX_RECORDS_PER_MERGE } from '@/domain/calls';
import { progressDocumentSchema } from '@/domain/serverDocuments';

import { completed, manyRecords, record, signInLearner } from './support/learner';

const YEAR_MS = 365 * 24 * 3600 * 1000;

test('merging a record, with forged fields, stores it for the caller with earned stars', async () => {
  const [learner, other] = [await signInLearner(), await signInLearner()];
  const sent = completed('درس ۱', 80);

  const reply = await learner.merge({ ...sent, profileId: other.uid, stars: 3, dirty: true });

  const expected = { ...sent, profileId: learner.uid, stars: 2 };
  expect(reply).toEqual({ progress: [expected] });
  const { syncedAt, formatVersion, ...stored } = (await learner.progress.doc('درس ۱').get()).data();
  expect(progressDocumentSchema.strict().parse(stored)).toEqual(expected);
  expect(formatVersion).toBe(1);
  expect(syncedAt).toEqual((await learner.profile.get()).get('progressSyncedAt'));
  expect(await other.storedScores()).toEqual({});
});

test('merging, with a lower but later record, keeps the best and takes the position', async () => {
  const learner = await signInLearner();
  await learner.merge({ ...completed('a', 100), videoPositionSec: 170, positionSavedAt: 1000 });

  const { progress } = await learner.merge(
    record('a', { bestScore: 40, videoPositionSec: 15, positionSavedAt: 2000 })
  );

  expect(progress).toMatchObject([
    { state: 'completed', bestScore: 100, stars: 3, videoPositionSec: 15 },
  ]);
});

test('merging, with one lesson twice in a call, joins the two', async () => {
  const learner = await signInLearner();

  const { progress } = await learner.merge(completed('a', 90), record('a', { attempts: 4 }));

  expect(progress).toMatchObject([{ state: 'completed', bestScore: 90, attempts: 4 }]);
  expect(await learner.storedScores()).toEqual({ a: 90 });
});

test('merging again, after a lost reply, answers the same and writes nothing', async () => {
  const learner = await signInLearner();
  const records = manyRecords(MAX_RECORDS_PER_MERGE);
  const lostReply = await learner.merge(...records);
  const before = await learner.writeTimes();

  expect(await learner.merge(...records)).toEqual(lostReply);
  expect(await learner.writeTimes()).toEqual(before);
});

test('merging, with no records, answers with none', async () => {
  expect(await (await signInLearner()).merge()).toEqual({ progress: [] });
});

test('merging, from two phones at the same moment, keeps the game that each passed', async () => {
  const first = await signInLearner();
  const second = await signInLearner(first.phone);
  const passed = id => ({ id, best: 100, passed: true });
  const unplayed = id => ({ id, best: 0, passed: false });

  await Promise.all([
    first.merge(record('a', { games: [passed('one'), unplayed('two')] })),
    second.merge(record('a', { games: [unplayed('one'), passed('two')] })),
  ]);

  const stored = await first.progress.doc('a').get();
  expect(stored.get('games')).toEqual([passed('one'), passed('two')]);
});

test('merging, after a phone whose clock is a year ahead, takes the later position', async () => {
  const learner = await signInLearner();
  const nextYear = Date.now() + YEAR_MS;
  await learner.merge(
    record('a', { videoPositionSec: 100, positionSavedAt: nextYear, updatedAt: nextYear })
  );

  const { progress } = await learner.merge(
    record('a', { videoPositionSec: 20, positionSavedAt: Date.now() })
  );

  expect(progress[0].videoPositionSec).toBe(20);
  expect(progress[0].updatedAt).toBeLessThanOrEqual(Date.now());
});

test("pulling, when the server's clock is behind the cursor, finds just what changed", async () => {
  const learner = await signInLearner();
  await learner.merge(completed('same', 60), completed('raised', 60));
  const cursor = Timestamp.fromMillis(Date.now() + YEAR_MS);
  await learner.profile.update({ progressSyncedAt: cursor });

  await learner.merge(completed('same', 60), completed('raised', 70), completed('new', 80));

  const pulled = await learner.progress.where('syncedAt', '>', cursor).orderBy('syncedAt').get();
  expect(pulled.docs.map(({ id }) => id)).toEqual(['new', 'raised']);
  const profile = await learner.profile.get();
  expect(profile.get('progressSyncedAt').toMillis()).toBe(cursor.toMillis() + 1);
});
