import { COURSE_SLUGS, type CourseSlug } from './catalog';
import { isCompleted, type ProgressRecords } from './progress';

import type { Step } from './curriculum';

export interface Completion {
  done: number;
  total: number;
  percent: number;
}

/** Counts published lessons. Rounding never shows 0% after a first lesson, nor 100% before the last. */
export const completionOf = (steps: readonly Step[], records: ProgressRecords): Completion => {
  const total = steps.length;
  const done = steps.filter(step => isCompleted(records.get(step.lesson.id))).length;
  if (done === 0) return { done, total, percent: 0 };
  if (done === total) return { done, total, percent: 100 };
  return { done, total, percent: Math.min(99, Math.max(1, Math.round((100 * done) / total))) };
};

/** Sums records, not lessons, so a score outlives the lesson that earned it. */
export const courseScore = (slug: CourseSlug, records: ProgressRecords): number =>
  [...records.values()]
    .filter(record => record.courseSlug === slug)
    .reduce((sum, record) => sum + record.bestScore, 0);

export const totalScore = (records: ProgressRecords): number =>
  COURSE_SLUGS.reduce((sum, slug) => sum + courseScore(slug, records), 0);

export const lastActiveAt = (records: ProgressRecords): number | undefined =>
  records.size === 0
    ? undefined
    : [...records.values()].reduce((latest, record) => Math.max(latest, record.updatedAt), 0);
