import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';

import { COLORS, CONFINED_TEXT_SCALE } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import type { FontFamily } from '@/constants/fonts';
import type { Direction } from '@/domain/language';

const CAPTION = { size: 'text-caption', confinedSize: 'web:text-caption-confined' };
const BODY = { size: 'text-body', confinedSize: 'web:text-body-confined' };

/** The two largest have no confined size, because they never grow. */
const VARIANTS = {
  caption: { ...CAPTION, isBold: false },
  tag: { ...CAPTION, isBold: true },
  body: { ...BODY, isBold: false },
  label: { ...BODY, isBold: true },
  heading: { size: 'text-heading', confinedSize: 'web:text-heading-confined', isBold: true },
  title: { size: 'text-title', confinedSize: 'web:text-title-confined', isBold: true },
  display: { size: 'text-display', confinedSize: null, isBold: true },
  score: { size: 'text-score', confinedSize: null, isBold: true },
};

const ARABIC_SCRIPT = /[\u0600-\u06ff]/;

interface AppTextProps extends Pick<TextProps, 'className' | 'role' | 'testID'> {
  children: string;
  variant?: keyof typeof VARIANTS;
  color?: string;
  centered?: boolean;
  /** For text with no room to grow with the phone's text size. */
  confined?: boolean;
  /** For text that keeps its direction in every language, such as a phone number. */
  direction?: Direction;
}

export const AppText = ({
  children,
  variant = 'body',
  color = COLORS.ink,
  centered,
  confined,
  direction,
  className,
  ...textProps
}: AppTextProps) => {
  const interfaceDirection = useTranslator().direction;
  const { size, confinedSize, isBold } = VARIANTS[variant];
  const script = ARABIC_SCRIPT.test(children) ? 'arabic' : 'latin';
  const fontFamily: FontFamily = isBold ? `${script}Bold` : script;

  return (
    <Text
      {...textProps}
      allowFontScaling={confinedSize !== null}
      maxFontSizeMultiplier={confined ? CONFINED_TEXT_SCALE : undefined}
      className={clsx(
        size,
        confined && confinedSize,
        script === 'arabic' && variant !== 'score' ? 'leading-arabic' : 'leading-latin',
        // On a phone, left means start.
        centered ? 'text-center' : 'native:text-left',
        'min-w-0 max-w-full',
        className
      )}
      style={{ color, fontFamily, writingDirection: direction ?? interfaceDirection }}
    >
      {children}
    </Text>
  );
};
