import range from 'lodash/range';

import { scatter } from '@/components/art/scatter';

import { chirp, drop, mix } from './synthesis';

import type { Cue, Samples } from './synthesis';

const LOOP_SEC = 14;
const BUBBLES_PER_SEC = 110;

// The stream ebbs where the loop joins, which hides the pause that some players leave there.
const flowAt = (progress: number) => 0.3 + 0.7 * Math.sqrt(Math.sin(Math.PI * progress));

const bubble = (index: number): Cue => {
  const progress = scatter(3 * index + 1);
  const hertz = 400 * 2 ** (2.4 * scatter(3 * index + 2));
  return {
    atSec: progress * LOOP_SEC,
    sound: drop(hertz, 50 / hertz),
    gain: 0.4 * flowAt(progress) * (0.15 + scatter(3 * index + 3) ** 4),
  };
};

const birdCall = (atSec: number, sound: Samples, notes: number, gapSec: number, gain: number) =>
  range(notes).map((note): Cue => ({ atSec: atSec + note * gapSec, sound, gain }));

const sparrow = (atSec: number, notes: number) =>
  birdCall(atSec, chirp(2700, 3900, 0.09), notes, 0.17, 0.7);
const finch = (atSec: number, notes: number) =>
  birdCall(atSec, chirp(4200, 3100, 0.05), notes, 0.075, 0.4);
const hoopoe = (atSec: number) => birdCall(atSec, chirp(590, 550, 0.13), 3, 0.21, 0.8);

/** Birds beside a stream, as a loop. */
export const AMBIENCE = mix(LOOP_SEC, [
  ...range(LOOP_SEC * BUBBLES_PER_SEC).map(bubble),
  ...sparrow(0.9, 2),
  ...finch(3.1, 7),
  ...hoopoe(5.4),
  ...sparrow(7.8, 3),
  ...finch(10.6, 4),
  ...sparrow(12.2, 1),
]);
