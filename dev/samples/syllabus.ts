import { dariCourse } from './courses/dari';
import { mathCourse } from './courses/math';
import { quranCourse } from './courses/quran';

export const plannedCourses = [dariCourse, mathCourse, quranCourse];

export const plannedUnits = plannedCourses.flatMap(({ slug, units }) =>
  units.map((unit, index) => ({ ...unit, slug, id: `${slug}-unit-${index + 1}`, order: index + 1 }))
);

/** Lessons are numbered through their whole course, across units. */
export const plannedLessons = plannedCourses.flatMap(({ slug }) =>
  plannedUnits
    .filter(unit => unit.slug === slug)
    .flatMap(unit => unit.lessons.map(lesson => ({ resources: [], ...lesson, unitId: unit.id })))
    .map((lesson, index) => ({ ...lesson, slug, id: `${slug}-${index + 1}`, order: index + 1 }))
);

export const plannedGames = plannedLessons.flatMap(lesson =>
  lesson.games.map((game, index) => ({
    ...game,
    id: `${lesson.id}-game-${index + 1}`,
    lessonId: lesson.id,
    order: index + 1,
  }))
);

export type PlannedLesson = (typeof plannedLessons)[number];
export type PlannedGame = (typeof plannedGames)[number];
