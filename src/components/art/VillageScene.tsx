import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { CloudShape } from './Cloud';
import { Drawing } from './Drawing';
import { KiteShape } from './Kite';
import { VillageTrees } from './VillageTrees';

const Sky = () => {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2="0" y2="1">
          <Stop offset={0} stopColor="#8fd3f7" />
          <Stop offset={1} stopColor="#e3f5fd" />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={280} fill={`url(#${gradientId})`} />
      <CloudShape transform="translate(24 104) scale(0.8)" />
      <CloudShape transform="translate(270 96) scale(0.6)" />
      <KiteShape tone="red" transform="translate(128 112) scale(0.7) rotate(18)" />
      <KiteShape tone="blue" transform="translate(238 122) scale(0.5) rotate(-14)" />
    </>
  );
};

const Mountains = () => (
  <>
    <Path d="M-20 250 60 140l50 54 70-76 66 74 48-52 86 110Z" fill="#9aa9cf" />
    <Path
      d="m60 140 20 22-12-3-8 10-8-9-8 2ZM180 118l27 30-15-4-11 12-10-12-18 3ZM294 140l19 24-12-4-8 9-7-9-12 2Z"
      fill={COLORS.white}
    />
  </>
);

const Fields = () => (
  <>
    <Path d="M0 236q90-34 190-8t170-6V400H0Z" fill="#b9d98a" />
    <Path d="M0 372q120-40 220-4t140-2V550H0Z" fill="#a5cf74" />
    <Path d="M0 520q110-30 210 0t150-6V760H0Z" fill="#92c463" />
  </>
);

const Stream = () => <Path d="M360 600q-70 20-90 70t-70 90h70q30-30 40-66t50-50Z" fill="#6fc3ee" />;

// It runs on to the horizon, so it suits houses on either side, in either reading direction.
const Lane = () => (
  <Path
    d="M136 760c34-52 48-104 36-156s-16-104-4-154 10-86 4-122 4-62 8-78-4-20-9-26.5l8 1.7c9 7 15 14 12 27s-8 42 1 73 12 78 2 130-3 92 10 142 4 106-26 163Z"
    fill="#f1dcae"
  />
);

/** The ground that the houses stand on. It fills its parent and is cropped around its middle. */
export const VillageScene = memo(() => (
  <Drawing
    width="100%"
    height="100%"
    viewBox="0 0 360 760"
    preserveAspectRatio="xMidYMid slice"
    style={StyleSheet.absoluteFill}
  >
    <Sky />
    <Mountains />
    <Fields />
    <Stream />
    <Lane />
    <VillageTrees />
  </Drawing>
));
VillageScene.displayName = 'VillageScene';
