import { Pressable, View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

import type { IconName } from '@/constants/iconNames';
import type { PropsWithChildren, ReactNode } from 'react';

interface RowProps extends PropsWithChildren {
  icon: IconName;
  color?: string;
  title: string;
  detail?: string;
  /** Drawn at the end, beside the part that `onPress` covers. */
  accessory?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
  testID?: string;
}

/** A card with an icon and a title. Its detail and children go beneath the title. */
export const Row = ({
  icon,
  color = COLORS.brand,
  title,
  detail,
  accessory,
  children,
  onPress,
  disabled,
  testID,
}: RowProps) => {
  const line = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2">
      <Icon name={icon} color={disabled ? COLORS.outline : color} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={COLORS.muted}>
            {detail}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );

  return (
    <Card className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          disabled={disabled}
          onPress={() => onPress()}
          testID={testID}
          className="flex-1 active:opacity-60"
        >
          {line}
        </Pressable>
      ) : (
        <View testID={testID} className="flex-1">
          {line}
        </View>
      )}
      {accessory && <View className="pe-2">{accessory}</View>}
    </Card>
  );
};
