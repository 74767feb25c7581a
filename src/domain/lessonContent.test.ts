import { assembleGames } from './lessonContent';
import { aGame, anItem } from '../../tests/unit/builders';

const option = (id, fields?) => ({ id, text: id, imagePath: `${id}.webp`, ...fields });

test.each([
  ['an answer that is no option', 'listen_choose', { correctOptionId: 'other' }],
  ['two options of one id', 'listen_choose', { options: [option('yes'), option('yes')] }],
  [
    'an option with no text',
    'listen_choose',
    { options: [option('yes'), option('no', { text: null })] },
  ],
  [
    'an option with no picture',
    'match_image',
    { options: [option('yes'), option('no', { imagePath: null })] },
  ],
])('assembling a game skips an item with %s', (_, kind, fault) => {
  const [game] = assembleGames([aGame('game', { kind })], [anItem('bad', fault), anItem('good')]);
  expect(game.items.map(item => item.id)).toEqual(['good']);
});

test('assembling games orders them, and leaves out one with no valid item', () => {
  const games = [aGame('late', { order: 10 }), aGame('empty'), aGame('early', { order: 9 })];
  const items = [anItem('1', { gameId: 'late' }), anItem('2', { gameId: 'early' })];
  expect(assembleGames(games, items).map(game => game.id)).toEqual(['early', 'late']);
});
