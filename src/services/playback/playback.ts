import { createStore, type StoreApi } from 'zustand';

import { followPlayer, seekPlayhead, startPlayhead, type Playhead } from '@/domain/playhead';
import { reachesGate, resumePosition } from '@/domain/video';

import { leaveFloor, takeFloor } from '../audio/floor';

import type { PlayerDriver, PlayerListener } from './playerDriver';
import type { Viewing } from '@/domain/learning';

const SAVE_EVERY_SEC = 5;

export interface PlaybackState {
  head: Playhead;
  /** 0 until a player has loaded the file. */
  durationSec: number;
  isGated: boolean;
  /** What the learner asked for, which holds through buffering and a change of source. */
  wantsToPlay: boolean;
  hasPlayed: boolean;
  isWaiting: boolean;
}

/** Where a learner's record says they are. */
export interface Bookmark {
  positionSec: number;
  watchedSec: number;
  isGated: boolean;
}

/** One sitting with a video or a recording. It outlives its players, each of which has one source. */
export interface Playback {
  state: StoreApi<PlaybackState>;
  /** Takes over a player until the returned function is called. */
  attach(drive: (listener: PlayerListener) => PlayerDriver): () => void;
  /** Takes in what sync has brought. The position moves only if play has not begun. */
  adopt(bookmark: Bookmark): void;
  play(): void;
  pause(): void;
  seekTo(seconds: number): void;
  seekBy(seconds: number): void;
}

export const createPlayback = (
  { positionSec, watchedSec, isGated }: Bookmark,
  onSave: (viewing: Viewing) => void
): Playback => {
  const state = createStore<PlaybackState>(() => ({
    head: startPlayhead(positionSec, watchedSec),
    durationSec: 0,
    isGated,
    wantsToPlay: false,
    hasPlayed: false,
    isWaiting: true,
  }));
  const { getState, setState } = state;

  /** Set only while a player has loaded, so one that is still loading can never move the head. */
  let driver: PlayerDriver | undefined;
  let savedSec = positionSec;

  const save = () => {
    const { head, durationSec } = getState();
    savedSec = Math.floor(head.positionSec);
    onSave({ positionSec: head.positionSec, watchedSec: head.watchedSec, durationSec });
  };

  const saveIfMovedBy = (seconds: number) => {
    if (Math.abs(Math.floor(getState().head.positionSec) - savedSec) >= seconds) save();
  };

  const moveHead = (head: Playhead) => {
    const { isGated: wasGated, durationSec } = getState();
    const opensGate = wasGated && reachesGate(head.watchedSec, durationSec);
    setState({ head, isGated: wasGated && !opensGate });
    saveIfMovedBy(opensGate ? 0 : SAVE_EVERY_SEC);
  };

  const seekTo = (seconds: number) => {
    if (!driver) return;
    const current = getState();
    const head = seekPlayhead(
      current.head,
      Math.min(seconds, current.durationSec),
      current.isGated
    );
    driver.seekTo(head.positionSec);
    moveHead(head);
  };

  const notePlaying = (wantsToPlay: boolean) => {
    setState(({ hasPlayed }) => ({ wantsToPlay, hasPlayed: hasPlayed || wantsToPlay }));
    if (wantsToPlay) return takeFloor(pause);
    leaveFloor(pause);
    saveIfMovedBy(1);
  };

  const pause = () => {
    driver?.pause();
    notePlaying(false);
  };

  const play = () => {
    const { head, durationSec } = getState();
    if (Math.ceil(head.positionSec) >= durationSec) seekTo(0);
    notePlaying(true);
    driver?.play();
  };

  const adopt = (bookmark: Bookmark) => {
    const { head, durationSec, hasPlayed, isGated: wasGated } = getState();
    const moves = !hasPlayed && bookmark.positionSec !== savedSec;
    const startSec =
      durationSec > 0 ? resumePosition(bookmark.positionSec, durationSec) : bookmark.positionSec;
    setState({
      head: {
        ...head,
        positionSec: moves ? startSec : head.positionSec,
        watchedSec: Math.max(head.watchedSec, bookmark.watchedSec),
      },
      isGated: wasGated && bookmark.isGated,
    });
    if (!moves) return;
    savedSec = startSec;
    driver?.seekTo(startSec);
  };

  const attach: Playback['attach'] = drive => {
    const attached = drive({
      onLoaded(durationSec) {
        const { head, durationSec: knownSec, wantsToPlay } = getState();
        // A retry or a second source goes on from the same second, even near the end.
        const carriesOn = knownSec > 0 && head.positionSec < durationSec;
        const startSec = carriesOn
          ? head.positionSec
          : resumePosition(head.positionSec, durationSec);
        // Opening is no new work, and must not outdate a position saved on another phone.
        savedSec = Math.floor(startSec);
        driver = attached;
        setState({ durationSec });
        seekTo(startSec);
        if (wantsToPlay) attached.play();
      },
      onReading(reading) {
        const head = followPlayer(getState().head, reading, getState().isGated);
        if (head.positionSec !== reading.positionSec) attached.seekTo(head.positionSec);
        moveHead(head);
      },
      onPlayingChange: notePlaying,
      onWaitingChange: isWaiting => setState({ isWaiting }),
    });

    return () => {
      attached.detach();
      driver = undefined;
      setState({ isWaiting: true });
      saveIfMovedBy(1);
    };
  };

  return {
    state,
    attach,
    adopt,
    play,
    pause,
    seekTo,
    seekBy: seconds => seekTo(getState().head.positionSec + seconds),
  };
};
