import { byId } from './catalog';
import { higherState, type GameRecord, type Progress } from './progress';
import { starsFor } from './score';

/** One record for each game, holding the best of all that are given for it. */
export const bestOfGames = (games: readonly GameRecord[]): GameRecord[] => {
  const merged = new Map<string, GameRecord>();
  for (const { id, best, passed } of games) {
    const known = merged.get(id) ?? { best, passed };
    merged.set(id, { id, best: Math.max(best, known.best), passed: passed || known.passed });
  }
  return [...merged.values()].sort(byId);
};

/**
 * Joins two copies of one learner's record of one lesson, on the device and on the server alike.
 * It is commutative, associative and idempotent, so syncs may repeat and arrive in any order.
 */
export const mergeRecords = (a: Progress, b: Progress): Progress => {
  const positionLead =
    a.positionSavedAt - b.positionSavedAt || a.videoPositionSec - b.videoPositionSec;
  const { videoPositionSec, positionSavedAt } = positionLead >= 0 ? a : b;
  const bestScore = Math.max(a.bestScore, b.bestScore);
  return {
    profileId: a.profileId,
    lessonId: a.lessonId,
    // These differ only if an editor moved the lesson; either will do, as long as all agree.
    courseSlug: a.courseSlug < b.courseSlug ? a.courseSlug : b.courseSlug,
    state: higherState(a.state, b.state),
    videoPositionSec,
    positionSavedAt,
    watchedMaxSec: Math.max(a.watchedMaxSec, b.watchedMaxSec),
    games: bestOfGames([...a.games, ...b.games]),
    bestScore,
    stars: starsFor(bestScore),
    attempts: Math.max(a.attempts, b.attempts),
    updatedAt: Math.max(a.updatedAt, b.updatedAt),
  };
};
