import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

interface SpinnerProps {
  color?: string;
  size?: 'small' | 'large';
}

export const Spinner = ({ color = COLORS.brand, size = 'large' }: SpinnerProps) => {
  const { t } = useTranslator();
  return <ActivityIndicator aria-label={t('common.loading')} color={color} size={size} />;
};

/** A spinner in the middle of all the room there is. */
export const Waiting = () => (
  <View className="grow justify-center">
    <Spinner />
  </View>
);
