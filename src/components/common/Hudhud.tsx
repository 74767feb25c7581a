import { useWindowDimensions, View } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';

import { Mascot, type MascotMood } from '../art/Mascot';

/** The mascot, looking along the line of text. */
export const Hudhud = ({ mood, size }: { mood: MascotMood; size: number }) => (
  <Mascot mood={mood} size={size} mirrored={useTranslator().direction === 'rtl'} />
);

/** The mascot in a cream disc, which gives way on a short screen. */
export const HudhudPortrait = ({ mood, maxSize = 220 }: { mood: MascotMood; maxSize?: number }) => {
  const size = Math.min(maxSize, Math.max(96, (useWindowDimensions().height - 320) * 0.4));
  return (
    <View
      className="items-center justify-center self-center rounded-full bg-cream"
      style={{ width: size, height: size }}
    >
      <Hudhud mood={mood} size={size * 0.82} />
    </View>
  );
};
