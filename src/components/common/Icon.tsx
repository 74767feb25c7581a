import createIconSet from '@expo/vector-icons/createIconSet';
import { memo } from 'react';

import { FONTS, type FontFamily } from '@/constants/fonts';
import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import glyphs from '../../../assets/fonts/icons.json';

import type { IconName } from '@/constants/iconNames';

const Glyph = createIconSet<IconName, FontFamily>(glyphs, 'icons', FONTS.icons);

/** These point along the line of text. Media controls do not, and never turn. */
const POINTING: readonly IconName[] = ['arrow-back', 'arrow-forward', 'log-in', 'log-out', 'send'];
const MIRRORED = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(({ name, size = 24, color = COLORS.ink }: IconProps) => {
  const isMirrored = useTranslator().direction === 'rtl' && POINTING.includes(name);
  return <Glyph aria-hidden name={name} size={size} color={color} style={isMirrored && MIRRORED} />;
});
Icon.displayName = 'Icon';
