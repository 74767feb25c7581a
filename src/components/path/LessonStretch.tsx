import { memo } from 'react';
import { View } from 'react-native';

import { TRAIL_COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { LessonNode, NODE_SIZE, type LessonNodeProps } from './LessonNode';
import { TrailLine } from './TrailLine';
import { laneOf } from './trailRows';
import { TrailScenery } from './TrailScenery';
import { Mascot } from '../art/Mascot';
import { Directional } from '../common/Directional';
import { Motion } from '../common/Motion';
import { Placed, Scenery } from '../common/Scenery';

const NODE_TOP = 22;
/** The width that a node and its title may take, in percent. */
const NODE_SPAN = 64;

/** One lesson's part of the trail: the bend that leads to it, its node and the sky around. */
export const LessonStretch = memo(({ width, ...node }: LessonNodeProps & { width: number }) => {
  const { direction } = useTranslator();
  const { step, theme, state, isCurrent, isNewlyOpen } = node;
  const lane = laneOf(step.number);
  const isOnRight = lane > 50;

  const fromX = (laneOf(step.number - 1) * width) / 100;
  const toX = (lane * width) / 100;
  const toY = NODE_TOP + NODE_SIZE / 2;
  const walked = isNewlyOpen ? 'running' : 'behind';

  return (
    <View style={{ backgroundColor: TRAIL_COLORS[theme].ground, paddingTop: NODE_TOP }}>
      <TrailScenery
        theme={theme}
        stepNumber={step.number}
        width={width}
        ornamentX={isOnRight ? 14 : 86}
      />
      {step.number > 1 && (
        <TrailLine
          d={`M${fromX} 0Q${fromX} ${toY} ${toX} ${toY}`}
          state={state === 'locked' ? 'ahead' : walked}
        />
      )}
      {isCurrent && (
        <View className="absolute inset-x-0 top-0 h-32">
          <Scenery>
            <Placed x={isOnRight ? 89 : 11} y={50}>
              <Motion move="hop">
                <Mascot
                  mood={isNewlyOpen ? 'cheer' : 'idle'}
                  size={width * 0.2}
                  mirrored={isOnRight}
                />
              </Motion>
            </Placed>
          </Scenery>
        </View>
      )}
      <Directional direction="ltr">
        <View style={{ width: `${NODE_SPAN}%`, marginStart: `${lane - NODE_SPAN / 2}%` }}>
          <Directional direction={direction}>
            <LessonNode key={step.lesson.id} {...node} />
          </Directional>
        </View>
      </Directional>
    </View>
  );
});
LessonStretch.displayName = 'LessonStretch';
