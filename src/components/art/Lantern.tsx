import { memo, useId } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { Drawing } from './Drawing';
import { PAINTS } from './paints';

const GLASS = '#ffd466';

export const Lantern = memo(({ size }: { size: number }) => {
  const glowId = useId();
  return (
    <Drawing width={size} height={size} viewBox="-32 -32 64 64">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.3} stopColor={COLORS.star} stopOpacity={0.45} />
          <Stop offset={1} stopColor={COLORS.star} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={32} fill={`url(#${glowId})`} />
      <Path d="M-7-13H7L11 0 7 15H-7L-11 0Z" fill={GLASS} />
      <Path d="M-3-13H3L5 0 3 15H-3L-5 0Z" fill={PAINTS.lamplight} />
      <Path d="M-.6-32H.6v12L8-16v4H-8v-4l7.4-4ZM-8 14H8v4H-8Z" fill={PAINTS.clay} />
    </Drawing>
  );
});
Lantern.displayName = 'Lantern';
