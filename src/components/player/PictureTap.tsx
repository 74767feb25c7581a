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
  const isGated = useStore(playback.state, state => state.isGated);

  return (
    <Pressable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={isPlaying ? playback.pause : playback.play}
      className="absolute inset-0 items-center justify-center"
    >
      {/* Blue marks the next step, which is the video only until the games open. */}
      {(isWaiting || (isGated && !isPlaying)) && (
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
