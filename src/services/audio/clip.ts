import { createAudioPlayer, type AudioSource } from 'expo-audio';

import { withDeadline } from '@/utils/deadline';

/** A short sound, loaded once and played from its start any number of times. */
export interface Clip {
  isPlayable: Promise<boolean>;
  /** Resolves when the clip falls silent, for whatever reason. */
  play(): Promise<void>;
  stop(): void;
  release(): void;
}

export const openClip = (source: AudioSource, { loop = false } = {}): Clip => {
  // iOS would otherwise end the audio session with the clip, and cut off a video that has begun.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  player.loop = loop;

  let endPlay: (() => void) | undefined;
  let isReleased = false;

  const stop = () => {
    if (!endPlay) return;
    endPlay();
    endPlay = undefined;
    player.pause();
  };

  const loading = new Promise<boolean>(resolve => {
    player.addListener('playbackStatusUpdate', ({ error, isLoaded, didJustFinish, playing }) => {
      // Android resumes a clip that the background cut off, even one that has since been stopped.
      if (playing && !endPlay) player.pause();
      if (error || isLoaded) resolve(!error);
      if (error || (didJustFinish && !loop)) stop();
    });
    if (player.isLoaded) resolve(true);
  });
  const isPlayable = withDeadline(loading).catch(() => false);

  const start = async (thisPlay: () => void) => {
    if (!(await isPlayable)) return stop();
    if (endPlay === thisPlay && player.currentTime > 0) await player.seekTo(0);
    if (endPlay === thisPlay) player.play();
  };

  return {
    isPlayable,
    stop,
    play: () =>
      new Promise(resolve => {
        if (isReleased) return resolve();
        endPlay?.();
        endPlay = resolve;
        start(resolve).catch(stop);
      }),
    release() {
      stop();
      isReleased = true;
      player.removeAllListeners('playbackStatusUpdate');
      player.remove();
      player.release();
    },
  };
};
