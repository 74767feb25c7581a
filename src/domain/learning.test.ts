import { recordAttempt, recordViewing, settleLesson, settleMerged } from './learning';
import { aGame, aRecord } from '../../tests/unit/builders';

const [first, second] = [aGame('first'), aGame('second')];
const watched = aRecord('a', { state: 'video_done' });
const play = (record, game, score, lessonGames = [first]) =>
  recordAttempt(record, { game, score, lessonGames }, 1);

test('replaying a 100 for 40 leaves the lesson completed at 100', () => {
  expect(play(play(watched, first, 100), first, 40)).toMatchObject({
    state: 'completed',
    bestScore: 100,
    stars: 3,
    attempts: 2,
  });
});

test('passing one of two games scores their mean and does not complete the lesson', () => {
  const half = play(watched, first, 95, [first, second]);
  expect(half).toMatchObject({ state: 'video_done', bestScore: 48 });
  expect(play(half, second, 59, [first, second])).toMatchObject({
    state: 'video_done',
    bestScore: 77,
  });
  expect(play(half, second, 60, [first, second])).toMatchObject({
    state: 'completed',
    bestScore: 78,
  });
});

test("a game's own pass score decides whether it is passed", () => {
  expect(play(watched, { ...first, passScore: 80 }, 79).state).toBe('video_done');
});

test('adding a game to a completed lesson lowers neither its state nor its score', () => {
  const done = play(watched, first, 100);
  expect(play(done, second, 20, [first, second])).toMatchObject({
    state: 'completed',
    bestScore: 100,
  });
});

test('removing the last unpassed game completes the lesson', () => {
  const half = play(watched, first, 100, [first, second]);
  expect(settleLesson(half, [first])).toMatchObject({ state: 'completed', bestScore: 100 });
});

test('a lesson with no games completes with its video, but not while its games are unknown', () => {
  expect(settleLesson(aRecord('a'), []).state).toBe('available');
  expect(settleLesson(watched, []).state).toBe('completed');
  expect(settleMerged(watched).state).toBe('video_done');
});

test('saving a position after the clock was set back still stamps it later', () => {
  const viewing = { positionSec: 4.9, watchedSec: 8.9, durationSec: 30 };
  expect(recordViewing(aRecord('a', { positionSavedAt: 500 }), viewing, 100)).toMatchObject({
    videoPositionSec: 4,
    watchedMaxSec: 8,
    positionSavedAt: 501,
  });
});
