import { clsx } from 'clsx';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Notice } from './Notice';

import type { IconName } from '@/constants/iconNames';
import type { PropsWithChildren } from 'react';

export interface FieldProps {
  label: string;
  icon: IconName;
  error?: string;
}

export const inputFrame = (error: string | undefined): string =>
  clsx(
    'min-h-14 rounded-field bg-white',
    error ? 'border-2 border-danger' : 'border border-outline'
  );

/** A control with its label above and its error beneath. */
export const Field = ({ label, icon, error, children }: PropsWithChildren<FieldProps>) => (
  <View className="gap-1.5">
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={20} color={COLORS.link} />
      <AppText variant="label" className="flex-1">
        {label}
      </AppText>
    </View>
    {children}
    {error !== undefined && <Notice inline>{error}</Notice>}
  </View>
);
