import { buildCurriculum } from './curriculum';
import { aCourse, aLesson, anOutline, aUnit } from '../../tests/unit/builders';

test('lessons run by unit order, lesson order and id, without drafts or orphans', () => {
  const { steps } = buildCurriculum({
    courses: [aCourse('dari')],
    units: [aUnit('late', { order: 10 }), aUnit('early', { order: 9 })],
    lessons: [
      aLesson('last', { unitId: 'late', order: 0 }),
      aLesson('b', { unitId: 'early', order: 2 }),
      aLesson('a', { unitId: 'early', order: 2 }),
      aLesson('first', { unitId: 'early', order: 1 }),
      aLesson('draft', { unitId: 'early', published: false }),
      aLesson('orphan', { unitId: 'gone' }),
    ],
  }).courses.dari;
  expect(steps.map(step => `${step.number} ${step.lesson.id}`)).toEqual([
    '1 first',
    '2 a',
    '3 b',
    '4 last',
  ]);
});

test('a unit without a theme takes the opposite of the one before', () => {
  const units = [null, null, 'night', null].map((theme, order) =>
    aUnit(`${order}`, { theme, order })
  );
  const lessons = units.map(unit => aLesson(unit.id, { unitId: unit.id }));
  const path = buildCurriculum({ courses: [aCourse('dari')], units, lessons }).courses.dari;
  expect(path.units.map(unit => unit.theme)).toEqual(['sky', 'night', 'night', 'sky']);
});

test('an unpublished course keeps its house and has no lessons', () => {
  const { courses } = buildCurriculum({
    ...anOutline('a'),
    courses: [aCourse('dari', { published: false })],
  });
  expect(courses.dari).toMatchObject({ titles: { en: 'Dari' }, steps: [] });
});
