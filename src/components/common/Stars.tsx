import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { MAX_STARS } from '@/domain/score';

import { Star } from '../art/Star';

export const Stars = ({ earned }: { earned: number }) => (
  <View className="flex-row gap-0.5 p-1">
    {Array.from({ length: MAX_STARS }, (_, index) => (
      <Star key={index} size={16} color={index < earned ? COLORS.star : COLORS.line} />
    ))}
  </View>
);
