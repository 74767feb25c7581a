import memoize from 'lodash/memoize';

import { openClip, type Clip } from './clip';
import celebrate from '../../../assets/sounds/celebrate.mp3';
import right from '../../../assets/sounds/right.mp3';
import star from '../../../assets/sounds/star.mp3';
import unlock from '../../../assets/sounds/unlock.mp3';
import wrong from '../../../assets/sounds/wrong.mp3';

const EFFECTS = { celebrate, right, star, unlock, wrong };

export type Effect = keyof typeof EFFECTS;

/** Each is a few kilobytes, and stays loaded so that it answers a tap at once. */
export const effectClip = memoize((effect: Effect): Clip => {
  const clip = openClip(EFFECTS[effect]);
  void clip.isPlayable.then(isPlayable => {
    if (isPlayable) return;
    clip.release();
    effectClip.cache.delete(effect);
  });
  return clip;
});
