import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { COLORS } from '@/constants/theme';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

import type { IconName } from '@/constants/iconNames';
import type { ReactNode } from 'react';

const LOOKS = {
  main: { ground: 'bg-brand shadow-card', color: COLORS.white },
  plain: { ground: 'border border-line bg-white shadow-card', color: COLORS.link },
  quiet: { ground: 'bg-transparent', color: COLORS.link },
  success: { ground: 'bg-success shadow-card', color: COLORS.white },
  danger: { ground: 'bg-danger-soft', color: COLORS.danger },
};

export interface ButtonProps {
  label: string;
  /** Every action has one, for those who cannot read the label. */
  icon: IconName;
  onPress(): void;
  /** A screen has one `main` button: the next step. */
  variant?: keyof typeof LOOKS;
  disabled?: boolean;
  busy?: boolean;
  /** Drawn behind the label. */
  backdrop?: ReactNode;
  testID?: string;
}

export const Button = ({
  label,
  icon,
  onPress,
  variant = 'main',
  disabled,
  busy,
  backdrop,
  testID,
}: ButtonProps) => {
  const color = disabled ? COLORS['muted-strong'] : LOOKS[variant].color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      className={clsx(
        'flex-row items-center justify-center gap-2.5 overflow-hidden rounded-card px-4 py-2 active:opacity-70',
        variant === 'quiet' ? 'min-h-12' : 'min-h-14',
        LOOKS[variant].ground
      )}
      style={disabled && variant !== 'quiet' && { backgroundColor: COLORS.line }}
    >
      {variant === 'main' && !disabled && <Gradient />}
      {backdrop}
      {busy ? <Spinner color={color} size="small" /> : <Icon name={icon} color={color} />}
      <AppText variant="heading" color={color} centered className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
};
