import { View } from 'react-native';

import { Directional } from './Directional';

import type { PropsWithChildren } from 'react';

/** A layer of drawings over its parent. Pictures do not turn with the language. */
export const Scenery = ({ children }: PropsWithChildren) => (
  <Directional
    aria-hidden
    direction="ltr"
    className="pointer-events-none absolute inset-0 overflow-hidden"
  >
    {children}
  </Directional>
);

/** Centres a drawing of up to 112 points on a spot of the scenery, given in percent. */
export const Placed = ({ x, y, children }: PropsWithChildren<{ x: number; y: number }>) => (
  <View
    className="absolute -ms-14 -mt-14 h-28 w-28 items-center justify-center"
    style={{ start: `${x}%`, top: `${y}%` }}
  >
    {children}
  </View>
);
