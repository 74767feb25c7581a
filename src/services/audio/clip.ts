import { withDeadline } from '@/utils/deadline';

import type { AudioPlayer, AudioSource } from 'expo-audio';

/** A short sound, loaded once and played from its start any number of times. */
export interface Clip {
  isPlayable: Promise<boolean>;
  /** Resolves when the clip falls silent, for whatever reason. */
  play(): Promise<void>;
  stop(): void;
  release(): void;
}

export const openClip = (source: AudioSource, { loop = false } = {}): Clip => {
  let player: AudioPlayer | undefined;
  let endPlay: (() => void) | undefined;
  let isReleased = false;

  const stop = () => {
    if (!endPlay) return;
    endPlay();
    endPlay = undefined;
    player?.pause();
  };

  const load = async () => {
    // The Village is silent, so the library stays out of the first script.
    const { createAudioPlayer } = await import('expo-audio');
    if (isReleased) return false;
    // iOS would otherwise end the audio session with the clip, and cut off a video that has begun.
    const created = createAudioPlayer(source, { keepAudioSessionActive: true });
    created.loop = loop;
    player = created;
    return new Promise<boolean>(resolve => {
      created.addListener('playbackStatusUpdate', ({ error, isLoaded, didJustFinish, playing }) => {
        // Android resumes a clip that the background cut off, even one that has since been stopped.
        if (playing && !endPlay) created.pause();
        if (error || isLoaded) resolve(!error);
        if (error || (didJustFinish && !loop)) stop();
      });
      if (created.isLoaded) resolve(true);
    });
  };
  const isPlayable = withDeadline(load()).catch(() => false);

  const start = async (thisPlay: () => void) => {
    if (!(await isPlayable) || !player) return stop();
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
      player?.removeAllListeners('playbackStatusUpdate');
      player?.remove();
      player?.release();
    },
  };
};
