import { gameScore, starsFor } from './score';

test.each([
  [3, 5, 60, 1],
  [19, 20, 95, 3],
  [2, 3, 67, 1],
  [7, 12, 58, 0],
  [8, 10, 80, 2],
  [23, 40, 58, 0],
])('scoring %i of %i gives %i and %i stars', (correct, items, score, stars) => {
  expect(gameScore(correct, items)).toBe(score);
  expect(starsFor(score)).toBe(stars);
});

test('stars change at 60, 80 and 95', () => {
  expect([59, 60, 79, 80, 94, 95].map(starsFor)).toEqual([0, 1, 1, 2, 2, 3]);
});
