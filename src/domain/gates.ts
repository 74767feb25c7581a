import { isProfileComplete, type EditableProfile } from './profile';
import { isVideoDone, type ProgressRecords } from './progress';
import { stateOfStep } from './unlocking';

import type { Curriculum, Step } from './curriculum';

export type LessonPart = 'video' | 'games';

export type Admission =
  { barrier: null; step: Step } | { barrier: 'lock' | 'profile' | 'video'; step?: undefined };

/** Whether a learner may enter this part of a lesson, and if not, the first gate in the way. */
export const admit = (
  lessonId: string,
  part: LessonPart,
  learner: { profile: EditableProfile; records: ProgressRecords },
  { courses, stepsByLessonId }: Curriculum
): Admission => {
  const step = stepsByLessonId.get(lessonId);
  if (!step || stateOfStep(courses[step.courseSlug], step, learner.records) === 'locked') {
    return { barrier: 'lock' };
  }
  if (!isProfileComplete(learner.profile)) return { barrier: 'profile' };
  if (part === 'games' && !isVideoDone(learner.records.get(lessonId))) return { barrier: 'video' };
  return { barrier: null, step };
};
