import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from './Gradient';

import type { PropsWithChildren, ReactNode } from 'react';

interface HeroProps extends PropsWithChildren {
  decoration: ReactNode;
  /** Round buttons for its top corners, the end corner first. */
  corners: ReactNode;
}

/** The blue panel at the top of Welcome and Results. */
export const Hero = ({ children, decoration, corners }: HeroProps) => (
  <View
    className="grow overflow-hidden rounded-b-sheet bg-brand"
    style={{ paddingTop: useSafeAreaInsets().top }}
  >
    <Gradient />
    {decoration}
    <View className="grow items-center justify-center gap-1 px-4 py-3">
      {children}
      <View className="absolute inset-x-4 top-3 flex-row-reverse justify-between">{corners}</View>
    </View>
  </View>
);
