import { useNavigation } from '@react-navigation/native';

import { isCompleted } from '@/domain/progress';
import { answeredCount, type Round } from '@/domain/round';
import { gameScore } from '@/domain/score';
import { findRecord, saveAttempt, settleAgainst } from '@/store/progressActions';

import { useRequestSync } from './useSync';

import type { Step } from '@/domain/curriculum';
import type { Navigation, Routes } from '@/navigation/types';

/** Stores a finished round and moves on to its results. */
export const useFinishGame = (step: Step, { lessonId, games, game }: Routes['Game']) => {
  const navigation = useNavigation<Navigation>();
  const requestSync = useRequestSync();

  const storeAttempt = async (round: Round) => {
    const { correct, missedItemIds } = round;
    const score = gameScore(correct, answeredCount(round));
    const isReplay = isCompleted(findRecord(lessonId));
    await saveAttempt(step, { game, score, lessonGames: games });
    return { games, attempt: { game, score, correct, missedItemIds, isReplay } };
  };

  /** A game none of whose items could be played must not hold the lesson up. */
  const goOnWithoutGame = async () => {
    const others = games.filter(each => each.id !== game.id);
    await settleAgainst(step, others);
    return { games: others };
  };

  return async (round: Round) => {
    if (round.isPractice) return navigation.goBack();
    const outcome = await (answeredCount(round) > 0 ? storeAttempt(round) : goOnWithoutGame());
    requestSync();
    navigation.replace('Results', { lessonId, courseSlug: step.courseSlug, ...outcome });
  };
};
