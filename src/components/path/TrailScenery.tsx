import { Cloud } from '../art/Cloud';
import { Kite } from '../art/Kite';
import { Lantern } from '../art/Lantern';
import { Moon } from '../art/Moon';
import { StarField } from '../art/StarField';
import { Placed, Scenery } from '../common/Scenery';

import type { UnitTheme } from '@/domain/catalog';

const STAR_FIELD_HEIGHT = 120;

const ORNAMENTS = {
  sky: [
    <Kite key="red" size={76} tone="red" tilt={16} />,
    <Cloud key="large" width={72} />,
    <Cloud key="small" width={52} />,
    <Kite key="blue" size={60} tone="blue" tilt={-14} />,
    <Cloud key="middling" width={62} />,
  ],
  night: [
    <Moon key="moon" size={44} />,
    <Lantern key="large" size={64} />,
    null,
    <Lantern key="small" size={52} />,
    null,
  ],
};

interface TrailSceneryProps {
  theme: UnitTheme;
  stepNumber: number;
  width: number;
  /** In percent of the width. */
  ornamentX: number;
}

export const TrailScenery = ({ theme, stepNumber, width, ornamentX }: TrailSceneryProps) => (
  <Scenery>
    {theme === 'night' && <StarField width={width} height={STAR_FIELD_HEIGHT} seed={stepNumber} />}
    <Placed x={ornamentX} y={55}>
      {ORNAMENTS[theme][stepNumber % ORNAMENTS[theme].length]}
    </Placed>
  </Scenery>
);
