import { stepAfter, stepBefore, type CoursePath, type Curriculum, type Step } from './curriculum';
import { higherState, isCompleted, type LessonState, type ProgressRecords } from './progress';

/**
 * A lesson is open when it is first, follows a completed one, or has been started,
 * so an editor's insert or reorder never locks work in hand.
 */
export const stateOfStep = (
  path: CoursePath,
  step: Step,
  records: ProgressRecords
): LessonState => {
  const previous = stepBefore(path, step);
  const isReached = !previous || isCompleted(records.get(previous.lesson.id));
  return higherState(
    records.get(step.lesson.id)?.state ?? 'locked',
    isReached ? 'available' : 'locked'
  );
};

const lastWorkedOn = (steps: Iterable<Step>, records: ProgressRecords): Step | undefined => {
  let latest: Step | undefined;
  let latestTime = -1;
  for (const step of steps) {
    const time = records.get(step.lesson.id)?.updatedAt ?? -1;
    if (time > latestTime) [latest, latestTime] = [step, time];
  }
  return latest;
};

/**
 * The lesson to do now: the one last worked on, else the one after it, else the first unfinished.
 * A finished or empty course has none.
 */
export const currentStep = (path: CoursePath, records: ProgressRecords): Step | undefined => {
  const isUnfinished = (step: Step | undefined) =>
    step && !isCompleted(records.get(step.lesson.id));
  const last = lastWorkedOn(path.steps, records);
  return [last, last && stepAfter(path, last)].find(isUnfinished) ?? path.steps.find(isUnfinished);
};

/** Where "Continue" leads: on in the course last worked on, else in the first with work left. */
export const stepToContinue = (
  { courses, stepsByLessonId }: Curriculum,
  records: ProgressRecords
): Step | undefined => {
  const last = lastWorkedOn(stepsByLessonId.values(), records);
  const inSameCourse = last && currentStep(courses[last.courseSlug], records);
  return (
    inSameCourse ?? Object.values(courses).flatMap(path => currentStep(path, records) ?? [])[0]
  );
};
