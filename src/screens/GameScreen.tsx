import { useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { Screen } from '@/components/common/Screen';
import { ChoiceContext } from '@/components/game/ChoiceContext';
import { GameHeader } from '@/components/game/GameHeader';
import { Question } from '@/components/game/Question';
import { Reaction } from '@/components/game/Reaction';
import { answeredCount, verdictOf } from '@/domain/round';
import { useFinishGame } from '@/hooks/useFinishGame';
import { useGate } from '@/hooks/useGate';
import { useRound } from '@/hooks/useRound';
import { useTranslator } from '@/hooks/useTranslator';

import type { Step } from '@/domain/curriculum';
import type { Routes, ScreenProps } from '@/navigation/types';

const OpenGame = ({ step, params }: { step: Step; params: Routes['Game'] }) => {
  const { game, practiceItemIds } = params;
  const { t } = useTranslator();
  const { round, choose, skip, next } = useRound(game, practiceItemIds);
  const finish = useFinishGame(step, params);
  const isOver = round.turns.length === 0;
  const wasPlayed = answeredCount(round) > 0;

  const finishPlayedRound = useEffectEvent(() => finish(round));
  useEffect(() => {
    if (isOver && wasPlayed) finishPlayedRound();
  }, [isOver, wasPlayed]);

  return (
    <Screen>
      <GameHeader kind={game.kind} answered={answeredCount(round)} left={round.turns.length} />
      <ChoiceContext value={round.chosenOptionId}>
        {round.turns.slice(0, 2).map(({ key, item }, index) => (
          <Question
            key={key}
            lesson={step.lesson}
            game={game}
            item={item}
            isShown={index === 0}
            onChoose={choose}
            onMissing={skip}
          />
        ))}
      </ChoiceContext>
      {!isOver && <Reaction kind={game.kind} verdict={verdictOf(round)} onNext={next} />}
      {isOver && !wasPlayed && (
        <EmptyState title={t('game.notReady')}>
          <Button
            testID="next"
            icon="arrow-forward"
            label={t('game.next')}
            onPress={() => finish(round)}
          />
        </EmptyState>
      )}
      <LeaveGuard
        isActive={!isOver && !round.isPractice}
        title={t('game.leaveTitle')}
        body={t('game.leaveBody')}
      />
    </Screen>
  );
};

export const GameScreen = ({ route: { params } }: ScreenProps<'Game'>) => {
  const step = useGate(params.lessonId, 'games');
  return step && <OpenGame step={step} params={params} />;
};
