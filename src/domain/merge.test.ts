import * as fc from 'fast-check';

import { bestOfGames, mergeRecords } from './merge';
import { findGameRecord, higherState, LESSON_STATES } from './progress';
import { reconcile } from './reconcile';
import { starsFor } from './score';
import { aRecord } from '../../tests/unit/builders';

const few = fc.nat(3);
const game = fc.record({
  id: fc.constantFrom('a', 'b', 'constructor'),
  best: fc.nat(100),
  passed: fc.boolean(),
});
const record = fc
  .record({
    courseSlug: fc.constantFrom('dari', 'math'),
    state: fc.constantFrom(...LESSON_STATES),
    videoPositionSec: few,
    positionSavedAt: few,
    watchedMaxSec: few,
    games: fc.array(game).map(bestOfGames),
    bestScore: fc.nat(100),
    attempts: few,
    updatedAt: few,
  })
  .map(fields => aRecord('lesson', { ...fields, stars: starsFor(fields.bestScore) }));

const mergeAll = records => records.reduce((a, b) => mergeRecords(a, b));

test('merging is commutative, associative and idempotent', () => {
  fc.assert(
    fc.property(record, record, record, (a, b, c) => {
      expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
      expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c)));
      expect(mergeRecords(a, a)).toEqual(a);
    })
  );
});

test('merging in any order, with any repeats, gives one result that is no lower than any input', () => {
  const withReplay = fc
    .array(record, { minLength: 1, maxLength: 4 })
    .chain(records =>
      fc.tuple(
        fc.constant(records),
        fc.shuffledSubarray([...records, ...records], { minLength: 2 * records.length })
      )
    );
  fc.assert(
    fc.property(withReplay, ([records, replayed]) => {
      const merged = mergeAll(records);
      expect(mergeAll(replayed)).toEqual(merged);
      for (const input of records) {
        expect(higherState(merged.state, input.state)).toBe(merged.state);
        for (const field of [
          'bestScore',
          'stars',
          'watchedMaxSec',
          'attempts',
          'positionSavedAt',
        ]) {
          expect(merged[field]).toBeGreaterThanOrEqual(input[field]);
        }
        for (const { id, best, passed } of input.games) {
          expect(findGameRecord(merged, id).best).toBeGreaterThanOrEqual(best);
          expect(findGameRecord(merged, id).passed || !passed).toBe(true);
        }
      }
    })
  );
});

test('merging takes the later position, and on a tie the further', () => {
  const at = (videoPositionSec, positionSavedAt) =>
    aRecord('a', { videoPositionSec, positionSavedAt });
  expect(mergeRecords(at(90, 1), at(10, 2)).videoPositionSec).toBe(10);
  expect(mergeRecords(at(10, 2), at(90, 2)).videoPositionSec).toBe(90);
});

test("reconciling with the server's copy comes to rest after one more upload", () => {
  fc.assert(
    fc.property(record, record, (server, local) => {
      const uploaded = mergeRecords(server, reconcile(server, local));
      expect(reconcile(uploaded, undefined).dirty).toBe(false);
    })
  );
});
