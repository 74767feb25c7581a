import {
  recordAttempt,
  recordViewing,
  settleLesson,
  stampAfter,
  type Attempt,
  type Viewing,
} from '@/domain/learning';
import { isCompleted, startProgress, type Progress } from '@/domain/progress';
import { lastActiveAt } from '@/domain/totals';

import { saveRecords, useLearnerStore } from './learnerStore';
import { useNewsStore } from './newsStore';

import type { Game } from '@/domain/catalog';
import type { Step } from '@/domain/curriculum';

export const findRecord = (lessonId: string): Progress | undefined =>
  useLearnerStore.getState().records.get(lessonId);

/** Never before earlier work, so that "Continue" stays right when the clock is set back. */
const now = () => stampAfter(lastActiveAt(useLearnerStore.getState().records) ?? 0, Date.now());

const updateRecord = async (
  { lesson, courseSlug }: Step,
  change: (record: Progress) => Progress
) => {
  const profile = useLearnerStore.getState().learner?.profile;
  if (!profile) return;
  const before = findRecord(lesson.id);
  const after = change(
    before ?? startProgress({ profileId: profile.id, lessonId: lesson.id, courseSlug }, now())
  );
  if (isCompleted(after) && !isCompleted(before))
    useNewsStore.setState({ completedLessonId: lesson.id });
  if (after !== before) await saveRecords(profile, [{ ...after, dirty: true }]);
};

/** From here on the lesson stays open, whatever an editor puts before it. */
export const startLesson = (step: Step): Promise<void> => updateRecord(step, record => record);

export const saveViewing = (step: Step, viewing: Viewing): Promise<void> =>
  updateRecord(step, record => recordViewing(record, viewing, now()));

export const saveAttempt = (step: Step, attempt: Attempt): Promise<void> =>
  updateRecord(step, record => recordAttempt(record, attempt, now()));

/** Completes a lesson that has no games left to pass. */
export const settleAgainst = (step: Step, games: readonly Pick<Game, 'id'>[]): Promise<void> =>
  updateRecord(step, record => settleLesson(record, games));
