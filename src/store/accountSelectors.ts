import { hasEdits, type LearnerState } from './learnerStore';

/** The account that the learner is signed in to, or is being moved into. */
export const selectAccountId = ({ learner }: LearnerState): string | undefined =>
  learner?.profile.authSubject ?? learner?.upgradingTo ?? undefined;

export const selectIsAllSent = ({ learner, records }: LearnerState): boolean =>
  learner?.upgradingTo === null &&
  !hasEdits(learner.unsentEdits) &&
  ![...records.values()].some(record => record.dirty);
