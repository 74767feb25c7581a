import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

import { drivePlayer } from '@/services/playback/playerDriver';

import type { MediaSource } from '@/hooks/useMediaSource';
import type { Playback } from '@/services/playback/playback';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

interface VideoSurfaceProps {
  uri: string;
  playback: Playback;
  source: MediaSource;
}

/** One player for one address. It has no controls of its own, which could go round the gate. */
export const VideoSurface = ({
  uri,
  playback,
  source: { reportStall, reportFailure },
}: VideoSurfaceProps) => {
  const player = useVideoPlayer(uri);

  useEffect(
    () =>
      playback.attach(listener =>
        drivePlayer(player, listener, {
          onStallChange: isStalled => reportStall(isStalled ? uri : null),
          onFailure: () => reportFailure(uri),
        })
      ),
    [playback, player, reportFailure, reportStall, uri]
  );

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      contentFit="contain"
      style={FILL}
    />
  );
};
