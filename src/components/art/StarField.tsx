import { memo } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { Drawing } from './Drawing';
import { circle } from './outlines';
import { scatter } from './scatter';

const AREA_PER_STAR = 6500;
const MARGIN = 3;

interface StarFieldProps {
  width: number;
  height: number;
  seed: number;
}

export const StarField = memo(({ width, height, seed }: StarFieldProps) => {
  const count = Math.ceil((width * height) / AREA_PER_STAR);
  const stars = Array.from({ length: count }, (_, column) => {
    const key = 3 * (seed * count + column);
    // Each star has a column of its own, so that they never clump.
    const across = (column + scatter(key + 1)) / count;
    return circle(
      MARGIN + across * (width - 2 * MARGIN),
      MARGIN + scatter(key + 2) * (height - 2 * MARGIN),
      0.8 + scatter(key + 3)
    );
  });
  return (
    <Drawing width={width} height={height}>
      <Path d={stars.join('')} fill={COLORS.white} fillOpacity={0.85} />
    </Drawing>
  );
});
StarField.displayName = 'StarField';
