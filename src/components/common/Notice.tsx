import { clsx } from 'clsx';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  children: string;
  /** Beneath a field, without a ground of its own. */
  inline?: boolean;
  testID?: string;
}

/** Says what went wrong, to screen readers too. */
export const Notice = ({ children, inline, testID }: NoticeProps) => (
  <View
    role="alert"
    aria-live="polite"
    testID={testID}
    className={clsx('flex-row items-center gap-2', !inline && 'rounded-field bg-danger-soft p-3')}
  >
    <Icon name="alert-circle" size={20} color={COLORS.danger} />
    <AppText variant="caption" color={COLORS.danger} className="flex-1">
      {children}
    </AppText>
  </View>
);
