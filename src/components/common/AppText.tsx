import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import type { FontFamily } from '@/constants/fonts';
import type { Direction } from '@/domain/language';

const VARIANTS = {
  caption: { size: 'text-caption', isBold: false },
  tag: { size: 'text-caption', isBold: true },
  body: { size: 'text-body', isBold: false },
  label: { size: 'text-body', isBold: true },
  heading: { size: 'text-heading', isBold: true },
  title: { size: 'text-title', isBold: true },
  display: { size: 'text-display', isBold: true },
  score: { size: 'text-score', isBold: true },
};

const ARABIC_SCRIPT = /[\u0600-\u06ff]/;

interface AppTextProps extends Pick<TextProps, 'className' | 'numberOfLines' | 'role' | 'testID'> {
  children: string;
  variant?: keyof typeof VARIANTS;
  color?: string;
  centered?: boolean;
  /** For text that keeps its direction in every language, such as a phone number. */
  direction?: Direction;
}

export const AppText = ({
  children,
  variant = 'body',
  color = COLORS.ink,
  centered,
  direction,
  className,
  ...textProps
}: AppTextProps) => {
  const interfaceDirection = useTranslator().direction;
  const { size, isBold } = VARIANTS[variant];
  const script = ARABIC_SCRIPT.test(children) ? 'arabic' : 'latin';
  const fontFamily: FontFamily = isBold ? `${script}Bold` : script;

  return (
    <Text
      {...textProps}
      className={clsx(
        size,
        script === 'arabic' && variant !== 'score' ? 'leading-arabic' : 'leading-latin',
        // On a phone, left means start.
        centered ? 'text-center' : 'native:text-left',
        'max-w-full',
        className
      )}
      style={{ color, fontFamily, writingDirection: direction ?? interfaceDirection }}
    >
      {children}
    </Text>
  );
};
