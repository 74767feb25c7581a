import Animated, {
  css,
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';

const shift = (translateX: number) => ({ transform: [{ translateX }] });
const lift = (translateY: number) => ({ transform: [{ translateY }] });
const grow = (scale: number, opacity = 1) => ({ opacity, transform: [{ scale }] });
const tumble = (translateY: number, rotate: string, opacity: number) => ({
  opacity,
  transform: [{ translateY }, { rotate }],
});

const move = (
  animationDuration: number,
  frames: Parameters<typeof css.keyframes>[0],
  animationIterationCount = 1
): CSSAnimationProperties => ({
  animationName: css.keyframes(frames),
  animationDuration,
  animationIterationCount,
  animationFillMode: 'both',
});

const MOVES = {
  shake: move(400, {
    0: shift(0),
    0.2: shift(-10),
    0.4: shift(10),
    0.6: shift(-6),
    0.8: shift(6),
    1: shift(0),
  }),
  pop: move(320, { 0: grow(1), 0.4: grow(1.06), 1: grow(1) }),
  hop: move(360, { 0: lift(0), 0.5: lift(-12), 1: lift(0) }, 2),
  arrive: move(420, { 0: grow(0.01, 0), 0.6: grow(1.3), 1: grow(1) }),
  depart: move(420, { 0: grow(1), 1: grow(1.5, 0) }),
  beckon: move(1400, { 0: grow(1), 0.5: grow(1.12), 1: grow(1) }, 3),
  fall: move(1600, { 0: tumble(-260, '0deg', 0), 1: tumble(0, '720deg', 1) }),
};

type Move = keyof typeof MOVES;

interface MotionProps extends PropsWithChildren {
  /** Plays when it is set, and again under a new `key`. */
  move: Move | undefined;
  delayMs?: number;
  style?: ViewStyle;
}

/** Every small animation of the app. With reduced motion, each is at its end from the start. */
export const Motion = ({ move: name, delayMs = 0, style, children }: MotionProps) => {
  const isStill = useReducedMotion();
  if (isStill && name === 'depart') return null;
  const animation = name && !isStill ? { ...MOVES[name], animationDelay: delayMs } : undefined;
  return <Animated.View style={[style, animation]}>{children}</Animated.View>;
};
