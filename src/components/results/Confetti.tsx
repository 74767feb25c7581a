import { View } from 'react-native';

import { CONFETTI_COLORS } from '@/constants/theme';

import { Motion } from '../common/Motion';
import { Placed, Scenery } from '../common/Scenery';

/** Steps of the golden ratio spread pieces evenly, with no pattern to be seen. */
const spread = (index: number) => (index * 0.618) % 1;

/** Falls down both sides, clear of the score between them. */
export const Confetti = ({ pieces }: { pieces: number }) => (
  <Scenery>
    {Array.from({ length: pieces }, (_, index) => {
      const fromEdge = 4 + 14 * spread(index);
      return (
        <Placed
          key={index}
          x={index % 2 === 0 ? fromEdge : 100 - fromEdge}
          y={20 + (58 * index) / pieces}
        >
          <Motion move="fall" delayMs={900 * spread(index + 1)}>
            <View
              className="h-2 w-4"
              style={{
                backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
                transform: [{ rotate: `${index * 47}deg` }],
              }}
            />
          </Motion>
        </Placed>
      );
    })}
  </Scenery>
);
