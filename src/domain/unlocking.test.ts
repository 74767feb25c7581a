import { buildCurriculum } from './curriculum';
import { stateOfStep, stepToContinue } from './unlocking';
import { aCourse, aLesson, anOutline, aRecord, aUnit, recordsOf } from '../../tests/unit/builders';

const done = (lessonId, updatedAt = 0) => aRecord(lessonId, { state: 'completed', updatedAt });

const statesOf = (lessonIds, ...records) => {
  const path = buildCurriculum(anOutline(...lessonIds)).courses.dari;
  return path.steps.map(step => stateOfStep(path, step, recordsOf(...records)));
};

test('only the first lesson is open until it is completed, not merely watched', () => {
  expect(statesOf('abc')).toEqual(['available', 'locked', 'locked']);
  expect(statesOf('abc', aRecord('a', { state: 'video_done' }))).toEqual([
    'video_done',
    'locked',
    'locked',
  ]);
  expect(statesOf('abc', done('a'))).toEqual(['completed', 'available', 'locked']);
});

test('inserting a lesson locks neither completed nor started work', () => {
  expect(statesOf('XaYb', done('a'), aRecord('b'))).toEqual([
    'available',
    'completed',
    'available',
    'available',
  ]);
});

test('unpublishing the current lesson opens the next', () => {
  expect(statesOf('acd', done('a'), aRecord('b'))).toEqual(['completed', 'available', 'locked']);
});

test.each([
  ['nothing started', [], 'a'],
  ['a lesson in hand', [done('a', 1), aRecord('sums', { updatedAt: 2 })], 'sums'],
  ['a lesson just completed', [aRecord('sums', { updatedAt: 1 }), done('b', 2)], 'c'],
  ['an old lesson replayed', [done('b', 1), done('a', 2)], 'c'],
  ['one course finished', [done('a'), done('b'), done('c')], 'sums'],
  ['everything finished', [done('a'), done('b'), done('c'), done('sums')], undefined],
])('continuing with %s leads to the right lesson', (_, records, expected) => {
  const { courses, units, lessons } = anOutline('a', 'b', 'c');
  const curriculum = buildCurriculum({
    courses: [...courses, aCourse('math')],
    units: [...units, aUnit('numbers', { courseId: 'math' })],
    lessons: [...lessons, aLesson('sums', { unitId: 'numbers' })],
  });
  expect(stepToContinue(curriculum, recordsOf(...records))?.lesson.id).toBe(expected);
});
