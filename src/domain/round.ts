import type { GameItem, GameOption } from './catalog';

type Shuffle = (options: readonly GameOption[]) => GameOption[];

/** One showing of an item. In practice an item may have several. */
export interface Turn {
  key: number;
  item: GameItem;
}

/** One go at a game, from its first item to its last. */
export interface Round {
  /** In practice a missed item comes back until it is right. */
  isPractice: boolean;
  /** The current turn and those still to come; empty once the round is over. */
  turns: Turn[];
  chosenOptionId: string | null;
  correct: number;
  missedItemIds: string[];
}

const turnOf = (item: GameItem, key: number, shuffle: Shuffle): Turn => ({
  key,
  item: { ...item, options: shuffle(item.options) },
});

export const startRound = (
  items: readonly GameItem[],
  isPractice: boolean,
  shuffle: Shuffle
): Round => ({
  isPractice,
  turns: items.map((item, key) => turnOf(item, key, shuffle)),
  chosenOptionId: null,
  correct: 0,
  missedItemIds: [],
});

/** An item takes one answer. */
export const chooseOption = (round: Round, optionId: string): Round =>
  round.chosenOptionId === null ? { ...round, chosenOptionId: optionId } : round;

export type Verdict = 'right' | 'wrong';

export const verdictOf = ({ turns: [turn], chosenOptionId }: Round): Verdict | null => {
  if (!turn || chosenOptionId === null) return null;
  return chosenOptionId === turn.item.correctOptionId ? 'right' : 'wrong';
};

/** Counts the answer and moves on. Without an answer nothing happens, so a double tap skips no item. */
export const nextTurn = (round: Round, shuffle: Shuffle): Round => {
  const [turn, ...turns] = round.turns;
  const verdict = verdictOf(round);
  if (!turn || !verdict) return round;

  const next = { ...round, turns, chosenOptionId: null };
  if (verdict === 'right') return { ...next, correct: round.correct + 1 };
  if (!round.isPractice) return { ...next, missedItemIds: [...round.missedItemIds, turn.item.id] };
  const lastKey = (turns.at(-1) ?? turn).key;
  return { ...next, turns: [...turns, turnOf(turn.item, lastKey + 1, shuffle)] };
};

/** Drops an item whose files do not exist. It counts neither for nor against the learner. */
export const skipItem = (round: Round, itemId: string): Round => ({
  ...round,
  turns: round.turns.filter(turn => turn.item.id !== itemId),
});

export const answeredCount = (round: Round): number => round.correct + round.missedItemIds.length;
