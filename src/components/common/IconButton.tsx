import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Icon } from './Icon';

import type { IconName } from '@/constants/iconNames';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  /** Without the white disc. */
  bare?: boolean;
  large?: boolean;
  /** Makes it a switch. */
  checked?: boolean;
  disabled?: boolean;
  testID?: string;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  bare,
  large,
  checked,
  disabled,
  testID,
}: IconButtonProps) => (
  <Pressable
    role={checked === undefined ? 'button' : 'switch'}
    aria-label={label}
    aria-checked={checked}
    disabled={disabled}
    onPress={() => onPress()}
    testID={testID}
    className={clsx(
      'items-center justify-center rounded-full active:opacity-60',
      large ? 'h-14 w-14' : 'h-12 w-12',
      !bare && 'bg-white shadow-card'
    )}
  >
    <Icon name={icon} size={large ? 28 : 24} color={disabled ? COLORS.outline : color} />
  </Pressable>
);
