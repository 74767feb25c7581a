import { byOrder, type CourseSlug, type Lesson, type Outline, type UnitTheme } from './catalog';
import { COURSE_TITLES } from './courseTitles';

import type { Localized } from './language';

/** A published lesson in its place on a course's path. */
export interface Step {
  lesson: Lesson;
  courseSlug: CourseSlug;
  /** From 1, across units. */
  number: number;
}

export interface PathUnit {
  id: string;
  /** From 1. */
  number: number;
  titles: Localized;
  theme: UnitTheme;
  steps: Step[];
}

export interface CoursePath {
  slug: CourseSlug;
  titles: Localized;
  houseImageUrl: string | null;
  units: PathUnit[];
  steps: Step[];
}

/** The outline put in order: always three courses, with or without lessons. */
export interface Curriculum {
  courses: Record<CourseSlug, CoursePath>;
  stepsByLessonId: ReadonlyMap<string, Step>;
}

const buildPath = (
  slug: CourseSlug,
  outline: Outline,
  lessonsByUnitId: ReadonlyMap<string, Lesson[]>
): CoursePath => {
  const [course] = outline.courses
    .filter(each => each.published && each.slug === slug)
    .sort(byOrder);
  const units: PathUnit[] = [];
  let stepCount = 0;

  for (const unit of outline.units.filter(each => each.courseId === course?.id).sort(byOrder)) {
    const lessons = lessonsByUnitId.get(unit.id) ?? [];
    if (lessons.length === 0) continue;
    units.push({
      id: unit.id,
      number: units.length + 1,
      titles: unit.titles,
      theme: unit.theme ?? (units.at(-1)?.theme === 'sky' ? 'night' : 'sky'),
      steps: lessons.map(lesson => ({ lesson, courseSlug: slug, number: ++stepCount })),
    });
  }

  return {
    slug,
    titles: course?.titles ?? COURSE_TITLES[slug],
    houseImageUrl: course?.houseImageUrl ?? null,
    units,
    steps: units.flatMap(unit => unit.steps),
  };
};

export const buildCurriculum = (outline: Outline): Curriculum => {
  const lessonsByUnitId = new Map(outline.units.map(unit => [unit.id, [] as Lesson[]]));
  for (const lesson of outline.lessons.filter(each => each.published).sort(byOrder)) {
    lessonsByUnitId.get(lesson.unitId)?.push(lesson);
  }

  const pathOf = (slug: CourseSlug) => buildPath(slug, outline, lessonsByUnitId);
  const courses = { dari: pathOf('dari'), math: pathOf('math'), quran: pathOf('quran') };
  const steps = Object.values(courses).flatMap(course => course.steps);
  return { courses, stepsByLessonId: new Map(steps.map(step => [step.lesson.id, step])) };
};

export const stepBefore = (path: CoursePath, step: Step): Step | undefined =>
  path.steps[step.number - 2];

export const stepAfter = (path: CoursePath, step: Step): Step | undefined =>
  path.steps[step.number];
