import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { COLORS } from '@/constants/theme';

import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';

import type { Playback } from '@/services/playback/playback';

/** Makes the whole picture a play button. Screen readers have the one beneath it. */
export const PictureTap = ({ playback }: { playback: Playback }) => {
  const isPlaying = useStore(playback.state, state => state.wantsToPlay);
  const isWaiting = useStore(playback.state, state => state.isWaiting);
  // Blue marks the next step. It does not come back at a pause, when the learner wants to look.
  const isNextStep = useStore(playback.state, state => state.isGated && !state.hasPlayed);

  return (
    <Pressable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={isPlaying ? playback.pause : playback.play}
      className="absolute inset-0 items-center justify-center"
    >
      {(isWaiting || isNextStep) && (
        <View className="h-20 w-20 items-center justify-center overflow-hidden rounded-full bg-brand shadow-card">
          <Gradient />
          {isWaiting ? (
            <Spinner color={COLORS.white} />
          ) : (
            <Icon name="play" size={40} color={COLORS.white} />
          )}
        </View>
      )}
    </Pressable>
  );
};
