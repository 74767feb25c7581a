import * as fc from 'fast-check';

import { answeredCount, chooseOption, nextTurn, skipItem, startRound, verdictOf } from './round';
import { anItem } from '../../tests/unit/builders';

const reverse = options => [...options].reverse();
const start = (count, isPractice = false) =>
  startRound(
    Array.from({ length: count }, (_, index) => anItem(`${index}`)),
    isPractice,
    reverse
  );

test('a second answer to an item is ignored, and so is a second tap on Next', () => {
  const answered = chooseOption(chooseOption(start(3), 'no'), 'yes');
  expect(verdictOf(answered)).toBe('wrong');
  expect(nextTurn(nextTurn(answered, reverse), reverse).turns).toHaveLength(2);
});

test('a round counts each answered item once, and no skipped one', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('yes', 'no', 'skip')), moves => {
      const round = moves.reduce(
        (now, move) =>
          move === 'skip'
            ? skipItem(now, now.turns[0].item.id)
            : nextTurn(chooseOption(now, move), reverse),
        start(moves.length)
      );
      expect(round.turns).toEqual([]);
      expect(round.correct).toBe(moves.filter(move => move === 'yes').length);
      expect(answeredCount(round)).toBe(moves.filter(move => move !== 'skip').length);
    })
  );
});

test('in practice, a missed last item comes straight back as a new turn', () => {
  const round = start(1, true);
  const [again] = nextTurn(chooseOption(round, 'no'), reverse).turns;
  expect(again.item.id).toBe('0');
  expect(again.key).not.toBe(round.turns[0].key);
});
