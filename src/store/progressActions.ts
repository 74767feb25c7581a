import {
  recordAttempt,
  recordViewing,
  settleLesson,
  type Attempt,
  type Viewing,
} from '@/domain/learning';
import { startProgress, type Progress } from '@/domain/progress';

import { saveRecords, useLearnerStore } from './learnerStore';

import type { Game } from '@/domain/catalog';
import type { Step } from '@/domain/curriculum';

export const findRecord = (lessonId: string): Progress | undefined =>
  useLearnerStore.getState().records.get(lessonId);

const updateRecord = async (
  { lesson, courseSlug }: Step,
  change: (record: Progress) => Progress
) => {
  const profile = useLearnerStore.getState().learner?.profile;
  if (!profile) return;
  const before = findRecord(lesson.id);
  const after = change(
    before ?? startProgress({ profileId: profile.id, lessonId: lesson.id, courseSlug }, Date.now())
  );
  if (after !== before) await saveRecords(profile, [{ ...after, dirty: true }]);
};

/** From here on the lesson stays open, whatever an editor puts before it. */
export const startLesson = (step: Step): Promise<void> => updateRecord(step, record => record);

export const saveViewing = (step: Step, viewing: Viewing): Promise<void> =>
  updateRecord(step, record => recordViewing(record, viewing, Date.now()));

export const saveAttempt = (step: Step, attempt: Attempt): Promise<void> =>
  updateRecord(step, record => recordAttempt(record, attempt, Date.now()));

/** Completes a lesson that has no games left to pass. */
export const settleAgainst = (step: Step, games: readonly Pick<Game, 'id'>[]): Promise<void> =>
  updateRecord(step, record => settleLesson(record, games));
