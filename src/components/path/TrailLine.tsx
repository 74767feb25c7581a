import { useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { Scenery } from '../common/Scenery';

export const TRAIL_RUN_MS = 900;
/** No stretch between two lessons is longer. */
const LONGEST_STRETCH = 240;
const STROKE = {
  fill: 'none',
  stroke: COLORS.white,
  strokeWidth: 10,
  strokeLinecap: 'round',
} as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const RunningLine = ({ d }: { d: string }) => {
  const hidden = useSharedValue(LONGEST_STRETCH);
  useEffect(() => hidden.set(withTiming(0, { duration: TRAIL_RUN_MS })), [hidden]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: hidden.get() }));
  return (
    <AnimatedPath
      d={d}
      {...STROKE}
      strokeDasharray={[LONGEST_STRETCH, LONGEST_STRETCH]}
      animatedProps={animatedProps}
    />
  );
};

interface TrailLineProps {
  /** An SVG path, in points. */
  d: string;
  /** Dotted ahead of the learner and solid behind; `running` draws the one over the other. */
  state: 'ahead' | 'running' | 'behind';
}

export const TrailLine = ({ d, state }: TrailLineProps) => (
  <Scenery>
    <Svg width="100%" height="100%">
      {state === 'behind' ? (
        <Path d={d} {...STROKE} />
      ) : (
        <Path
          d={d}
          {...STROKE}
          strokeWidth={8}
          strokeDasharray={[0.1, 17]}
          strokeDashoffset={-9}
          opacity={0.8}
        />
      )}
      {state === 'running' && <RunningLine d={d} />}
    </Svg>
  </Scenery>
);
