/** The share of a video that opens its games. */
export const VIDEO_GATE = 0.9;
const RESTART_WINDOW_SEC = 10;

/** How far the learner is toward the gate, from 0 to 1. */
export const gateShare = (watchedSec: number, durationSec: number): number =>
  durationSec > 0
    ? // In milliseconds, so that 0.9 × 30 cannot come out a hair above 27.
      Math.min(1, Math.round(watchedSec * 1000) / Math.round(VIDEO_GATE * durationSec * 1000))
    : 0;

export const reachesGate = (watchedSec: number, durationSec: number): boolean =>
  gateShare(watchedSec, durationSec) === 1;

/** Where a video or a recording starts. One that was left at its very end starts again. */
export const resumePosition = (savedSec: number, durationSec: number): number =>
  savedSec >= durationSec - RESTART_WINDOW_SEC ? 0 : savedSec;
