import { ActivityIndicator } from 'react-native';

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
