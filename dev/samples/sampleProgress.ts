import { outlineSchema } from '@/domain/catalog';
import { buildCurriculum, type Step } from '@/domain/curriculum';
import { recordAttempt, recordViewing, settleLesson } from '@/domain/learning';
import { startProgress, type Progress } from '@/domain/progress';

import { sampleCatalog } from './catalog';

export const sampleCurriculum = buildCurriculum(outlineSchema.parse(sampleCatalog));

/** A record of a lesson watched so far, made by the app's own rules. */
export const watchedRecord = (
  { lesson, courseSlug, number }: Step,
  seconds = lesson.durationSec
): Progress => {
  // Later lessons are the more recent, as in real use.
  const time = Date.now() - 60_000 + number;
  const viewing = { positionSec: seconds, watchedSec: seconds, durationSec: lesson.durationSec };
  return recordViewing(
    startProgress({ profileId: 'sample', lessonId: lesson.id, courseSlug }, time),
    viewing,
    time
  );
};

export const completedRecord = (step: Step, score = 100): Progress => {
  const lessonGames = sampleCatalog.games.filter(game => game.lessonId === step.lesson.id);
  const watched = watchedRecord(step);
  const played = lessonGames.reduce(
    (record, game) => recordAttempt(record, { game, score, lessonGames }, 0),
    watched
  );
  return { ...settleLesson(played, lessonGames), updatedAt: watched.updatedAt };
};
