import { buildCurriculum } from './curriculum';
import { completionOf, courseScore, totalScore } from './totals';
import { anOutline, aRecord, recordsOf } from '../../tests/unit/builders';

const done = (lessonId, fields?) =>
  aRecord(lessonId, { state: 'completed', bestScore: 80, ...fields });
const stepsOf = lessonIds => buildCurriculum(anOutline(...lessonIds)).courses.dari.steps;

test('a removed lesson still counts toward scores, but not toward the percentage', () => {
  const records = recordsOf(done('a'), done('removed'), done('sums', { courseSlug: 'math' }));
  expect(courseScore('dari', records)).toBe(160);
  expect(totalScore(records)).toBe(240);
  expect(completionOf(stepsOf('ab'), records)).toEqual({ done: 1, total: 2, percent: 50 });
});

test.each([
  [0, 0, 0],
  [1, 1000, 1],
  [999, 1000, 99],
  [1000, 1000, 100],
])('completing %i of %i lessons shows %i%%', (count, total, percent) => {
  const lessonIds = Array.from({ length: total }, (_, index) => `${index}`);
  const records = recordsOf(...lessonIds.slice(0, count).map(id => done(id)));
  expect(completionOf(stepsOf(lessonIds), records).percent).toBe(percent);
});
