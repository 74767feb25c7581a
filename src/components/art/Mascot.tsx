import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { Drawing } from './Drawing';
import { MASCOT_CANVAS, mascotShapes } from './mascotShapes';

import type { MascotMood } from './mascotShapes';

export type { MascotMood };

const FACING_RIGHT = 'scale(1)';
const FACING_LEFT = `translate(${MASCOT_CANVAS}) scale(-1 1)`;

interface MascotProps {
  mood: MascotMood;
  size: number;
  /** Hudhud faces right in every language, and left when mirrored. */
  mirrored?: boolean;
}

export const Mascot = memo(({ mood, size, mirrored }: MascotProps) => (
  <Drawing width={size} height={size} viewBox={`0 0 ${MASCOT_CANVAS} ${MASCOT_CANVAS}`}>
    <G key={mood} transform={mirrored ? FACING_LEFT : FACING_RIGHT}>
      {mascotShapes(mood).map((shape, layer) => (
        <Path key={layer} {...shape} />
      ))}
    </G>
  </Drawing>
));
Mascot.displayName = 'Mascot';
