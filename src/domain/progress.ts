import { z } from 'zod/v3';

import { COURSE_SLUGS } from './catalog';
import { MAX_STARS } from './score';

/** From lowest to highest. */
export const LESSON_STATES = ['locked', 'available', 'video_done', 'completed'] as const;

const count = z.number().int().nonnegative().safe();
const score = count.max(100);

const gameRecordSchema = z.object({ id: z.string().min(1), best: score, passed: z.boolean() });

/** What a learner has done in one lesson. Times are milliseconds since 1970. */
export const progressSchema = z.object({
  profileId: z.string().min(1),
  lessonId: z.string().min(1),
  courseSlug: z.enum(COURSE_SLUGS),
  state: z.enum(LESSON_STATES),
  videoPositionSec: count,
  positionSavedAt: count,
  watchedMaxSec: count,
  /** Unplayed games too, so that a merged record can be scored without the catalog. */
  games: z.array(gameRecordSchema),
  bestScore: score,
  stars: count.max(MAX_STARS),
  attempts: count,
  updatedAt: count,
});

/** A record on a device, which is `dirty` until the server has it. */
export const localProgressSchema = progressSchema.extend({ dirty: z.boolean() });

export type LessonState = (typeof LESSON_STATES)[number];
export type GameRecord = z.infer<typeof gameRecordSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type LocalProgress = z.infer<typeof localProgressSchema>;
/** A learner's records, by lesson id. */
export type ProgressRecords = ReadonlyMap<string, Progress>;

export const startProgress = (
  subject: Pick<Progress, 'profileId' | 'lessonId' | 'courseSlug'>,
  now: number
): Progress => ({
  ...subject,
  state: 'available',
  videoPositionSec: 0,
  // No position has been saved yet, so any real one wins a merge.
  positionSavedAt: 0,
  watchedMaxSec: 0,
  games: [],
  bestScore: 0,
  stars: 0,
  attempts: 0,
  updatedAt: now,
});

export const higherState = (a: LessonState, b: LessonState): LessonState =>
  LESSON_STATES.indexOf(a) >= LESSON_STATES.indexOf(b) ? a : b;

export const isCompleted = (record: Progress | undefined): boolean => record?.state === 'completed';

export const isVideoDone = (record: Progress | undefined): boolean =>
  record?.state === 'video_done' || isCompleted(record);

export const findGameRecord = (record: Progress | undefined, gameId: string) =>
  record?.games.find(game => game.id === gameId);

export const firstUnpassedGame = <Game extends { id: string }>(
  record: Progress | undefined,
  games: readonly Game[]
): Game | undefined => games.find(game => !findGameRecord(record, game.id)?.passed);
