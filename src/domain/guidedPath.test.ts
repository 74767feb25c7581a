import * as fc from 'fast-check';

import { buildCurriculum } from './curriculum';
import { admit } from './gates';
import { recordAttempt, recordViewing, settleLesson } from './learning';
import { followPlayer, seekPlayhead, startPlayhead } from './playhead';
import { higherState, isCompleted, isVideoDone, progressSchema, startProgress } from './progress';
import { totalScore } from './totals';
import { currentStep, stateOfStep } from './unlocking';
import { resumePosition } from './video';
import { aGame, aLesson, anOutline, aProfile } from '../../tests/unit/builders';

const DURATION_SEC = 30;
const LESSON_IDS = ['a', 'b', 'c', 'd'];

/** A learner and an editor at work, with a tally of what was really watched and passed. */
class World {
  lessons = new Map(anOutline('a', 'b', 'c').lessons.map(lesson => [lesson.id, lesson]));
  games = new Map(LESSON_IDS.map(id => [id, [aGame(`${id}0`)]]));
  records = new Map();
  playedSec = new Map(LESSON_IDS.map(id => [id, 0]));
  passedGameIds = new Set();
  sitting = null;
  now = 1;

  get curriculum() {
    return buildCurriculum({ ...anOutline(), lessons: [...this.lessons.values()] });
  }

  admits(lessonId, part) {
    return admit(
      lessonId,
      part,
      { profile: aProfile('me'), records: this.records },
      this.curriculum
    ).step;
  }

  update(change) {
    const { lessonId } = this.sitting;
    this.records.set(
      lessonId,
      settleLesson(change(this.records.get(lessonId)), this.games.get(lessonId))
    );
  }

  moveHead(move) {
    if (!this.sitting) return;
    this.sitting.head = move(
      this.sitting.head,
      !isVideoDone(this.records.get(this.sitting.lessonId))
    );
    this.update(record =>
      recordViewing(record, { ...this.sitting.head, durationSec: DURATION_SEC }, this.now++)
    );
  }

  open(lessonId = currentStep(this.curriculum.courses.dari, this.records)?.lesson.id) {
    if (!this.admits(lessonId, 'video')) return;
    const record =
      this.records.get(lessonId) ??
      startProgress({ profileId: 'me', lessonId, courseSlug: 'dari' }, this.now++);
    const head = startPlayhead(
      resumePosition(record.videoPositionSec, DURATION_SEC),
      record.watchedMaxSec
    );
    this.sitting = { lessonId, head };
    this.update(() => record);
  }

  /** Plays for a while; `jumpSec` is a jump from outside the app during that time. */
  watch(playedSec, jumpSec = 0) {
    this.moveHead((head, isGated) => {
      const { lessonId } = this.sitting;
      this.playedSec.set(lessonId, this.playedSec.get(lessonId) + playedSec);
      const positionSec = Math.min(DURATION_SEC, head.positionSec + playedSec + jumpSec);
      return followPlayer(head, { positionSec, playedSec }, isGated);
    });
  }

  seek(seconds) {
    this.moveHead((head, isGated) => seekPlayhead(head, seconds, isGated));
  }

  answer(index, score) {
    const lessonGames = this.games.get(this.sitting?.lessonId) ?? [];
    const game = lessonGames[index % lessonGames.length];
    if (!game || !this.admits(this.sitting.lessonId, 'games')) return;
    if (score >= game.passScore) this.passedGameIds.add(game.id);
    this.update(record => recordAttempt(record, { game, score, lessonGames }, this.now++));
  }

  restart() {
    this.sitting = null;
    for (const [id, record] of this.records)
      this.records.set(id, progressSchema.parse(JSON.parse(JSON.stringify(record))));
  }

  editLesson(id, order, published) {
    this.lessons.set(id, aLesson(id, { order, published }));
  }

  editGames(id, count) {
    this.games.set(
      id,
      Array.from({ length: count }, (_, index) => aGame(`${id}${index}`))
    );
  }
}

const lessonId = fc.constantFrom(...LESSON_IDS);
const step = (weight, name, ...values) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...values),
});
const story = fc.array(
  fc.oneof(
    step(3, 'open'),
    step(2, 'open', lessonId),
    step(5, 'watch', fc.integer({ min: 1, max: DURATION_SEC })),
    step(2, 'watch', fc.constantFrom(0, 0.25), fc.integer({ min: 2, max: DURATION_SEC })),
    step(2, 'seek', fc.nat(DURATION_SEC)),
    step(5, 'answer', fc.nat(1), fc.constantFrom(0, 59, 60, 80, 100)),
    step(1, 'restart'),
    step(1, 'editLesson', lessonId, fc.nat(4), fc.boolean()),
    step(1, 'editGames', lessonId, fc.nat(2))
  ),
  { minLength: 30, maxLength: 60 }
);

/** Calls `check` after each step of many random stories, with the records from before that step. */
const inEveryStory = check => {
  let mostCompleted = 0;
  fc.assert(
    fc.property(story, steps => {
      const world = new World();
      for (const [name, ...values] of steps) {
        const before = new Map(world.records);
        world[name](...values);
        check(world, before);
      }
      mostCompleted = Math.max(
        mostCompleted,
        [...world.records.values()].filter(isCompleted).length
      );
    })
  );
  // Stories that got nowhere would prove nothing.
  expect(mostCompleted).toBeGreaterThanOrEqual(3);
};

test('no score, finished video or completion is ever lost', () => {
  inEveryStory(({ records }, before) => {
    expect(totalScore(records)).toBeGreaterThanOrEqual(totalScore(before));
    for (const [id, old] of before) {
      const { state, bestScore, watchedMaxSec } = records.get(id);
      expect(higherState(state, old.state)).toBe(state);
      expect(bestScore >= old.bestScore && watchedMaxSec >= old.watchedMaxSec).toBe(true);
    }
  });
});

test('no video is done unwatched, no lesson completed unpassed, and none opened unearned', () => {
  inEveryStory(({ records, playedSec, passedGameIds, games, curriculum }, before) => {
    const order = curriculum.courses.dari.steps.map(({ lesson }) => lesson.id);
    for (const [id, record] of records) {
      const isNewlyCompleted = isCompleted(record) && !isCompleted(before.get(id));
      const wasReached = order[0] === id || isCompleted(before.get(order[order.indexOf(id) - 1]));
      expect(!isVideoDone(record) || playedSec.get(id) >= 0.9 * DURATION_SEC).toBe(true);
      expect(!isNewlyCompleted || games.get(id).every(game => passedGameIds.has(game.id))).toBe(
        true
      );
      expect(before.has(id) || wasReached).toBe(true);
    }
  });
});

test('an unfinished course always has an open lesson to go on with', () => {
  inEveryStory(({ records, curriculum }) => {
    const path = curriculum.courses.dari;
    const current = currentStep(path, records);
    const isFinished = path.steps.every(({ lesson }) => isCompleted(records.get(lesson.id)));
    expect(isFinished ? [undefined] : ['available', 'video_done']).toContain(
      current && stateOfStep(path, current, records)
    );
  });
});
