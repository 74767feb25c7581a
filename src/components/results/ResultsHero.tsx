import { COLORS } from '@/constants/theme';
import { MAX_STARS, starsFor } from '@/domain/score';
import { useSoundEffect } from '@/hooks/useSoundEffect';
import { useTranslator } from '@/hooks/useTranslator';

import { ArrivingStars, STAR_INTERVAL_MS } from './ArrivingStars';
import { Confetti } from './Confetti';
import { AppText } from '../common/AppText';
import { GuideButton } from '../common/GuideButton';
import { Hero } from '../common/Hero';
import { HudhudPortrait } from '../common/Hudhud';
import { Motion } from '../common/Motion';

interface ResultsHeroProps {
  /** None for a lesson that had no game to play. */
  attempt: { score: number; correct: number; missedItemIds: readonly string[] } | undefined;
  isPassed: boolean;
  isCourseDone: boolean;
}

export const ResultsHero = ({ attempt, isPassed, isCourseDone }: ResultsHeroProps) => {
  const { t, formatNumber } = useTranslator();
  useSoundEffect('celebrate', isCourseDone, (MAX_STARS + 1) * STAR_INTERVAL_MS);

  return (
    <Hero
      decoration={isPassed && <Confetti pieces={isCourseDone ? 28 : 8} />}
      corners={<GuideButton guidance="results" />}
    >
      <Motion move={isPassed ? 'hop' : undefined}>
        <HudhudPortrait mood={isPassed ? 'cheer' : 'think'} />
      </Motion>
      {attempt ? (
        <>
          <ArrivingStars earned={starsFor(attempt.score)} />
          <AppText testID="score" role="heading" variant="score" color={COLORS.white} centered>
            {formatNumber(attempt.score)}
          </AppText>
          <AppText color={COLORS.white} centered>
            {t('results.correct', {
              correct: attempt.correct,
              total: attempt.correct + attempt.missedItemIds.length,
            })}
          </AppText>
        </>
      ) : (
        <AppText role="heading" variant="title" color={COLORS.white} centered className="pt-3">
          {t('game.right')}
        </AppText>
      )}
    </Hero>
  );
};
