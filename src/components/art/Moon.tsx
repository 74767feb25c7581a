import { memo } from 'react';
import { Path } from 'react-native-svg';

import { Drawing } from './Drawing';
import { PAINTS } from './paints';

export const Moon = memo(({ size }: { size: number }) => (
  <Drawing width={size} height={size} viewBox="0 0 48 48">
    <Path d="M24 1a23 23 0 1 0 20.5 33.4A20.2 20.2 0 0 1 24 1Z" fill={PAINTS.lamplight} />
  </Drawing>
));
Moon.displayName = 'Moon';
