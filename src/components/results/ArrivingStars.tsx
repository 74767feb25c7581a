import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { MAX_STARS } from '@/domain/score';
import { useSoundEffect } from '@/hooks/useSoundEffect';
import { useTranslator } from '@/hooks/useTranslator';

import { Star } from '../art/Star';
import { Motion } from '../common/Motion';

export const STAR_INTERVAL_MS = 400;
const STAR_SIZE = 52;

const StarSlot = ({ isEarned, delayMs }: { isEarned: boolean; delayMs: number }) => {
  useSoundEffect('star', isEarned, delayMs);
  return (
    <View>
      <View className="opacity-25">
        <Star size={STAR_SIZE} color={COLORS.white} />
      </View>
      {isEarned && (
        <Motion move="arrive" delayMs={delayMs} style={StyleSheet.absoluteFill}>
          <Star size={STAR_SIZE} color={COLORS.star} />
        </Motion>
      )}
    </View>
  );
};

export const ArrivingStars = ({ earned }: { earned: number }) => {
  const { t } = useTranslator();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', { stars: earned })}
      testID="stars"
      className="flex-row gap-2 pt-3"
    >
      {Array.from({ length: MAX_STARS }, (_, index) => (
        <StarSlot key={index} isEarned={index < earned} delayMs={(index + 1) * STAR_INTERVAL_MS} />
      ))}
    </View>
  );
};
