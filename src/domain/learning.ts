import { bestOfGames } from './merge';
import { findGameRecord, higherState, isVideoDone, type Progress } from './progress';
import { starsFor } from './score';
import { reachesGate } from './video';

import type { Game } from './catalog';

/** A clock that is set back must not make new work look older than old work. */
export const stampAfter = (last: number, now: number): number => Math.max(now, last + 1);

export interface Viewing {
  positionSec: number;
  /** The furthest point reached by playback alone. */
  watchedSec: number;
  /** As the player measures it, not as the catalog states it. */
  durationSec: number;
}

export const recordViewing = (record: Progress, viewing: Viewing, now: number): Progress => {
  const watchedSec = Math.max(record.watchedMaxSec, viewing.watchedSec);
  return {
    ...record,
    state: reachesGate(watchedSec, viewing.durationSec)
      ? higherState(record.state, 'video_done')
      : record.state,
    videoPositionSec: Math.floor(viewing.positionSec),
    positionSavedAt: stampAfter(record.positionSavedAt, now),
    watchedMaxSec: Math.floor(watchedSec),
    updatedAt: stampAfter(record.updatedAt, now),
  };
};

/**
 * Works out score and completion against the lesson's games, and only ever raises them.
 * Returns the same record when nothing rises.
 */
export const settleLesson = (record: Progress, games: readonly Pick<Game, 'id'>[]): Progress => {
  const results = games.map(game => findGameRecord(record, game.id));
  const total = results.reduce((sum, result) => sum + (result?.best ?? 0), 0);
  const bestScore = Math.max(record.bestScore, Math.round(total / Math.max(games.length, 1)));
  const state =
    isVideoDone(record) && results.every(result => result?.passed) ? 'completed' : record.state;

  return bestScore === record.bestScore && state === record.state
    ? record
    : { ...record, state, bestScore, stars: starsFor(bestScore) };
};

/** After a merge, in which two phones may each have brought one passed game. */
export const settleMerged = (record: Progress): Progress =>
  // Before the first attempt a record lists no games, which does not mean that there are none.
  record.games.length > 0 ? settleLesson(record, record.games) : record;

export interface Attempt {
  game: Pick<Game, 'id' | 'passScore'>;
  score: number;
  lessonGames: readonly Pick<Game, 'id'>[];
}

export const passes = (score: number, game: Pick<Game, 'passScore'>): boolean =>
  score >= game.passScore;

export const recordAttempt = (
  record: Progress,
  { game, score, lessonGames }: Attempt,
  now: number
): Progress =>
  settleLesson(
    {
      ...record,
      games: bestOfGames([
        ...lessonGames.map(({ id }) => ({ id, best: 0, passed: false })),
        ...record.games,
        { id: game.id, best: score, passed: passes(score, game) },
      ]),
      attempts: record.attempts + 1,
      updatedAt: stampAfter(record.updatedAt, now),
    },
    lessonGames
  );
