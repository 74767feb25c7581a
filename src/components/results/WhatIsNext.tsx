import { View } from 'react-native';

import { COLORS, COURSE_COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Motion } from '../common/Motion';

import type { Game } from '@/domain/catalog';
import type { CoursePath } from '@/domain/curriculum';
import type { NextMove } from '@/domain/nextMove';

/** The card that says what this result has opened, or what it still takes. */
export const WhatIsNext = ({ move, course }: { move: NextMove<Game>; course: CoursePath }) => {
  const { t, titleOf } = useTranslator();

  const describe = () => {
    switch (move.kind) {
      case 'tryAgain':
        return {
          icon: 'refresh',
          lead: t(`game.${move.game.kind}`),
          title: t('results.needed', { score: move.game.passScore }),
        } as const;
      case 'nextGame':
        return {
          icon: 'game-controller',
          lead: t('results.nextGame'),
          title: t(`game.${move.game.kind}`),
        } as const;
      case 'nextLesson':
        return {
          icon: 'lock-open',
          lead: t('results.lessonOpen', { number: move.step.number }),
          title: titleOf(move.step.lesson.titles),
        } as const;
      case 'courseDone':
        return {
          icon: 'trophy',
          lead: titleOf(course.titles),
          title: t('results.courseDone'),
        } as const;
    }
  };
  const { icon, lead, title } = describe();
  const backgroundColor =
    move.kind === 'courseDone' ? COLORS.star : COURSE_COLORS[course.slug].main;

  return (
    <Card testID="what-is-next" className="m-4 flex-row items-center gap-3 p-3">
      <Motion move="arrive">
        <View
          className="h-14 w-14 items-center justify-center rounded-full"
          style={{ backgroundColor }}
        >
          <Icon name={icon} size={28} color={COLORS.white} />
        </View>
      </Motion>
      <View className="flex-1">
        <AppText variant="caption" color={COLORS.muted}>
          {lead}
        </AppText>
        <AppText variant="heading">{title}</AppText>
      </View>
    </Card>
  );
};
