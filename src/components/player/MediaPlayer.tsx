import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useIsInView } from '@/hooks/useIsInView';
import { useMediaSource } from '@/hooks/useMediaSource';

import { OutOfReach } from './OutOfReach';
import { PictureTap } from './PictureTap';
import { PlayerControls } from './PlayerControls';
import { VideoSurface } from './VideoSurface';

import type { MediaSubject } from '@/domain/download';
import type { FullScreen } from '@/hooks/useFullScreen';
import type { Playback } from '@/services/playback/playback';

interface MediaPlayerProps {
  subject: MediaSubject;
  playback: Playback;
  /** The picture is at least this high, and takes any spare height. */
  pictureHeight: number;
  /** Shown for a recording, which has no picture. */
  cover?: ReactNode;
  fullScreen?: FullScreen;
}

/** Plays a lesson's video or an audio resource, from the device or the network. */
export const MediaPlayer = ({
  subject,
  playback,
  pictureHeight,
  cover,
  fullScreen,
}: MediaPlayerProps) => {
  const source = useMediaSource(subject);
  const { uri, attempt, isOutOfReach, retry } = source;
  const isInView = useIsInView();
  // Also true when a headset's button starts it while the screen is covered.
  const playsUnseen = useStore(playback.state, state => state.wantsToPlay && !isInView);

  useEffect(() => {
    if (playsUnseen) playback.pause();
  }, [playback, playsUnseen]);

  return (
    <View className="grow">
      <View className={clsx('grow', !cover && 'bg-night')} style={{ minHeight: pictureHeight }}>
        {uri !== undefined && (
          <VideoSurface key={`${attempt} ${uri}`} uri={uri} playback={playback} source={source} />
        )}
        {isOutOfReach ? (
          <OutOfReach kind={subject.kind} onRetry={retry} />
        ) : (
          <>
            {cover}
            <PictureTap playback={playback} />
          </>
        )}
      </View>
      <PlayerControls playback={playback} fullScreen={fullScreen} canPlay={!isOutOfReach} />
    </View>
  );
};
