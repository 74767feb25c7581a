/** Room for a player's clock to run unevenly. It is spent, not renewed, by small jumps. */
const SLACK_SEC = 1;

export interface Playhead {
  positionSec: number;
  /** The furthest point reached by playback. */
  watchedSec: number;
  slackSec: number;
}

export const startPlayhead = (positionSec: number, watchedSec: number): Playhead => ({
  positionSec,
  watchedSec,
  slackSec: SLACK_SEC,
});

/** Until the gate opens, a seek goes no further than the learner has watched. */
export const seekPlayhead = (head: Playhead, targetSec: number, isGated: boolean): Playhead => ({
  ...head,
  positionSec: Math.max(0, isGated ? Math.min(targetSec, head.watchedSec) : targetSec),
});

export interface Reading {
  positionSec: number;
  /** How much playback there was time for since the last reading. */
  playedSec: number;
}

/**
 * Takes in where the player says it is. A move that playback cannot explain earns nothing;
 * past the gate's limit it is also refused, and the head stays for the player to snap back to.
 */
export const followPlayer = (head: Playhead, reading: Reading, isGated: boolean): Playhead => {
  const { positionSec, playedSec } = reading;
  const movedSec = positionSec - head.positionSec;
  const slackSec = head.slackSec + playedSec - movedSec;

  if (playedSec > 0 && movedSec >= 0 && slackSec >= 0) {
    return {
      positionSec,
      watchedSec: movedSec > 0 ? Math.max(head.watchedSec, positionSec) : head.watchedSec,
      slackSec: Math.min(slackSec, SLACK_SEC),
    };
  }
  return isGated && positionSec > head.watchedSec ? head : { ...head, positionSec };
};
