import { Pressable, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';

import type { CoursePath, Step } from '@/domain/curriculum';

/** A longer one would make the button cover the houses. The path shows it whole. */
const LONGEST_TITLE = 36;

interface ContinueButtonProps {
  course: CoursePath;
  step: Step;
  isFirstEver: boolean;
  onPress(): void;
}

export const ContinueButton = ({ course, step, isFirstEver, onPress }: ContinueButtonProps) => {
  const { t, titleOf } = useTranslator();
  const title = titleOf(step.lesson.titles);
  const place = t('common.lessonPlace', { course: titleOf(course.titles), number: step.number });
  return (
    <Pressable
      role="button"
      testID="continue"
      onPress={onPress}
      className="flex-row items-center gap-3 overflow-hidden rounded-card bg-brand px-4 py-2.5 shadow-card active:opacity-70"
    >
      <Gradient />
      <View className="h-12 w-12 items-center justify-center rounded-full bg-white">
        <Icon name="play" color={COLORS.brand} />
      </View>
      <View className="flex-1">
        <AppText variant="heading" color={COLORS.white}>
          {t(isFirstEver ? 'village.start' : 'village.continue')}
        </AppText>
        <AppText variant="caption" color={COLORS.white} confined>
          {title.length > LONGEST_TITLE ? place : `${place}: ${title}`}
        </AppText>
      </View>
    </Pressable>
  );
};
