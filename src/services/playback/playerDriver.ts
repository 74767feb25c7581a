import { PATIENCE_MS } from '@/utils/deadline';

import type { Reading } from '@/domain/playhead';
import type { VideoPlayer } from 'expo-video';

const READ_EVERY_MS = 250;
/** Android shows no progress while it buffers, so a quiet stream may only be a slow one. */
const GIVE_UP_AFTER_MS = 4 * PATIENCE_MS;
/** Players round times to a frame, so closer than this is the same place. */
const SAME_PLACE_SEC = 0.25;

export interface PlayerListener {
  onLoaded(durationSec: number): void;
  onReading(reading: Reading): void;
  /** Also for what the system does, such as a headset's button or a phone call. */
  onPlayingChange(isPlaying: boolean): void;
  onWaitingChange(isWaiting: boolean): void;
}

interface SourceListener {
  /** The player is still trying, and may yet recover. */
  onStallChange(isStalled: boolean): void;
  onFailure(): void;
}

export interface PlayerDriver {
  play(): void;
  pause(): void;
  seekTo(seconds: number): void;
  /** Touches the player no more, since it may be released already. */
  detach(): void;
}

const isSamePlace = (a: number, b: number) => Math.abs(a - b) < SAME_PLACE_SEC;

/**
 * Makes expo-video's player behave alike everywhere. It is read on a timer, because its time
 * events differ by platform, and none of them tells of a stream that has merely gone quiet.
 */
export const drivePlayer = (
  player: VideoPlayer,
  listener: PlayerListener,
  { onStallChange, onFailure }: SourceListener
): PlayerDriver => {
  let isLoaded = false;
  let isPlaying = false;
  let isStalled = false;
  let readAt = performance.now();
  /** A player may go on reporting its old place for a moment after a seek. */
  let seekingFrom: number | undefined;
  let lastSign = { mark: 0, at: readAt };

  const silenceAt = (now: number) => {
    const mark = player.currentTime + Math.max(0, player.bufferedPosition);
    if (mark !== lastSign.mark || (isLoaded && !isPlaying)) lastSign = { mark, at: now };
    return now - lastSign.at;
  };

  const read = () => {
    const now = performance.now();
    const silentMs = silenceAt(now);
    if (player.status === 'error' || silentMs > GIVE_UP_AFTER_MS) return fail();
    if (isStalled !== silentMs > PATIENCE_MS) {
      isStalled = !isStalled;
      onStallChange(isStalled);
    }
    if (!isLoaded && player.duration > 0) {
      isLoaded = true;
      listener.onLoaded(player.duration);
    }
    listener.onWaitingChange(!isLoaded || (isPlaying && player.status === 'loading'));

    const positionSec = player.currentTime;
    if (!isLoaded || (seekingFrom !== undefined && isSamePlace(positionSec, seekingFrom))) return;
    const playedSec = isPlaying ? (Math.max(0, now - readAt) / 1000) * player.playbackRate : 0;
    seekingFrom = undefined;
    readAt = now;
    listener.onReading({ positionSec, playedSec });
  };

  const setPlaying = (next: boolean) => {
    if (next === isPlaying) return;
    if (next) readAt = performance.now();
    else read();
    isPlaying = next;
  };

  const report = (next: boolean) => {
    setPlaying(next);
    listener.onPlayingChange(next);
  };

  const timer = setInterval(read, READ_EVERY_MS);
  const subscriptions = [
    player.addListener('statusChange', ({ status }) => (status === 'error' ? fail() : read())),
    player.addListener('playToEnd', () => {
      // Android's would start again at the next seek.
      player.pause();
      report(false);
    }),
    player.addListener('playingChange', event => {
      // A phone's player also stops to buffer, which is not a pause.
      if (isLoaded && (event.isPlaying || player.status === 'readyToPlay')) report(event.isPlaying);
    }),
  ];

  const detach = () => {
    clearInterval(timer);
    subscriptions.forEach(subscription => subscription.remove());
  };

  const fail = () => {
    detach();
    onFailure();
  };

  return {
    detach,
    play() {
      setPlaying(true);
      player.play();
    },
    pause() {
      player.pause();
      setPlaying(false);
    },
    seekTo(seconds) {
      if (isSamePlace(player.currentTime, seconds)) return;
      seekingFrom = player.currentTime;
      player.currentTime = seconds;
      if (isSamePlace(player.currentTime, seconds)) seekingFrom = undefined;
    },
  };
};
