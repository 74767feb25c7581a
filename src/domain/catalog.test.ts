import { gameItemSchema, gameSchema, keepValid, lessonSchema, unitSchema } from './catalog';
import { aGame, aLesson, anItem, aUnit } from '../../tests/unit/builders';

test.each(['3', ' 3 ', '۳', 3])('reading an order typed as %p gives 3', order => {
  expect(lessonSchema.parse(aLesson('a', { order })).order).toBe(3);
});

test.each(['', ' ', 'three', null, true, NaN])(
  'reading an order typed as %p is refused, not taken for 0',
  order => {
    expect(lessonSchema.safeParse(aLesson('a', { order })).success).toBe(false);
  }
);

test.each([
  [' Night ', 'night'],
  ['', null],
  [undefined, null],
])('reading a theme typed as %p gives %p', (theme, expected) => {
  expect(unitSchema.parse(aUnit('unit', { theme })).theme).toBe(expected);
});

test.each([
  [undefined, 60],
  ['', 60],
  ['80', 80],
  [0, 0],
])('reading a pass score typed as %p gives %p', (passScore, expected) => {
  expect(gameSchema.parse(aGame('game', { passScore })).passScore).toBe(expected);
});

test('reading an answer typed as a number matches an option id typed as text', () => {
  const options = [
    { id: '1', text: 7 },
    { id: 2, text: '8' },
  ];
  expect(gameItemSchema.parse(anItem('item', { options, correctOptionId: 1 }))).toMatchObject({
    correctOptionId: '1',
    options: [
      { id: '1', text: '7', imagePath: null },
      { id: '2', text: '8' },
    ],
  });
});

test('reading Quranic text keeps its marks in the order they were typed', () => {
  const promptText = 'ب\u0651\u064e';
  expect(promptText.normalize()).not.toBe(promptText);
  expect(gameItemSchema.parse(anItem('item', { promptText })).promptText).toBe(promptText);
});

test('keeping valid documents skips an invalid one and keeps its neighbours', () => {
  const documents = [aLesson('a'), aLesson('b', { titles: 'B' }), null, aLesson('c')];
  expect(keepValid(lessonSchema, documents).map(lesson => lesson.id)).toEqual(['a', 'c']);
});
