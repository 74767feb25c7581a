import type { CourseSlug } from './catalog';
import type { Localized } from './language';

/** What each house is called until an editor publishes its course. */
export const COURSE_TITLES: Record<CourseSlug, Localized> = {
  dari: { fa: 'دری', ps: 'دري', en: 'Dari' },
  math: { fa: 'ریاضی', ps: 'ریاضي', en: 'Mathematics' },
  quran: { fa: 'قرآن کریم', ps: 'قرآن کریم', en: 'Holy Quran' },
};
