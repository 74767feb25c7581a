import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { COLORS, COURSE_COLORS, GRADIENT } from '@/constants/theme';

import { Drawing } from './Drawing';
import { PAINTS } from './paints';

const PAPERS = {
  red: { main: COURSE_COLORS.dari.main, trim: COLORS.star },
  blue: { main: GRADIENT[2], trim: COLORS.white },
  teal: { main: PAINTS.turquoise, trim: COLORS.white },
};

type KiteTone = keyof typeof PAPERS;

/** A kite for use inside another drawing. */
export const KiteShape = ({ tone, transform }: { tone: KiteTone; transform: string }) => (
  <G transform={transform}>
    <Path d="M0-20 18 0 0 20-18 0Z" fill={PAPERS[tone].main} />
    <Path d="M0-20 18 0H0ZM0 20-18 0H0ZM0 18l6 9H-6Z" fill={PAPERS[tone].trim} />
    <Path d="M0 27q-10 24 2 44" stroke={COLORS.white} strokeOpacity={0.8} />
  </G>
);

interface KiteProps {
  /** The side of a square that holds the kite and its string at any tilt. */
  size: number;
  tone: KiteTone;
  /** Degrees, clockwise. */
  tilt?: number;
}

export const Kite = memo(({ size, tone, tilt = 0 }: KiteProps) => (
  <Drawing width={size} height={size} viewBox="-46 -20.5 92 92">
    <KiteShape tone={tone} transform={`rotate(${tilt} 0 25.5)`} />
  </Drawing>
));
Kite.displayName = 'Kite';
