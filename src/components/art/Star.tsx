import { memo } from 'react';
import { Path } from 'react-native-svg';

import { Drawing } from './Drawing';

// The tips are rounded in the outline, since a stroke would show through a translucent colour.
const OUTLINE =
  'M47 6q3-7 6 0l10 30h32q7 1 2 6L71 60l10 31q1 7-5 3L50 76 24 94q-6 4-5-3l10-31L3 42q-5-5 2-6h32Z';

export const Star = memo(({ size, color }: { size: number; color: string }) => (
  <Drawing width={size} height={size} viewBox="0 0 100 100">
    <Path d={OUTLINE} fill={color} />
  </Drawing>
));
Star.displayName = 'Star';
