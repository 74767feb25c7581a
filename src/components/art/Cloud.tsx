import { memo } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { Drawing } from './Drawing';

/** A cloud for use inside another drawing. */
export const CloudShape = ({ transform }: { transform?: string }) => (
  <Path
    d="M0 20a12 12 0 0 1 6-22 18 18 0 0 1 34-4 14 14 0 0 1 18 26Z"
    transform={transform}
    fill={COLORS.white}
    fillOpacity={0.92}
  />
);

export const Cloud = memo(({ width }: { width: number }) => (
  <Drawing width={width} height={width / 2} viewBox="-8 -17 76 38">
    <CloudShape />
  </Drawing>
));
Cloud.displayName = 'Cloud';
