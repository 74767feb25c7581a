import shuffle from 'lodash/shuffle';
import { useCallback, useState } from 'react';

import { chooseOption, nextTurn, skipItem, startRound } from '@/domain/round';

import type { PlayableGame } from '@/domain/lessonContent';

/** One go at a game, or at some of its items for practice. */
export const useRound = (game: PlayableGame, practiceItemIds: readonly string[] | undefined) => {
  const [round, setRound] = useState(() => {
    const items = game.items.filter(item => practiceItemIds?.includes(item.id) ?? true);
    return startRound(items, practiceItemIds !== undefined, shuffle);
  });

  return {
    round,
    choose: useCallback((optionId: string) => setRound(now => chooseOption(now, optionId)), []),
    skip: useCallback((itemId: string) => setRound(now => skipItem(now, itemId)), []),
    next: useCallback(() => setRound(now => nextTurn(now, shuffle)), []),
  };
};
