import range from 'lodash/range';

import { AMBIENCE } from './ambience';
import { saveAsset } from './assetFiles';
import { encodeMp3 } from './mp3';
import { chirp, drop, knock, mix, SAMPLE_RATE, withPeak } from './synthesis';

// Birds, water and wood rather than tunes, since these also play in the Holy Quran course.
const RIGHT = mix(0.4, [
  { atSec: 0, sound: chirp(1300, 2000, 0.11), gain: 0.8 },
  { atSec: 0.13, sound: chirp(1600, 2700, 0.18) },
]);

const WRONG = mix(0.45, [
  { atSec: 0, sound: knock(520, 0.16) },
  { atSec: 0.17, sound: knock(470, 0.2), gain: 0.7 },
]);

const STAR = mix(0.35, [
  { atSec: 0, sound: drop(1050, 0.16) },
  { atSec: 0.11, sound: drop(1700, 0.14), gain: 0.3 },
]);

const UNLOCK = mix(0.55, [
  { atSec: 0, sound: knock(700, 0.08) },
  { atSec: 0.09, sound: knock(900, 0.1) },
  { atSec: 0.24, sound: chirp(1400, 2600, 0.22), gain: 0.6 },
]);

const CELEBRATE = mix(1.4, [
  ...range(4).map(step => ({ atSec: step * 0.11, sound: drop(650 + step * 170, 0.13) })),
  ...range(7).map(step => ({
    atSec: 0.3 + step * 0.07,
    sound: chirp(1800 + step * 70, 2600 + step * 70, 0.06),
    gain: 0.35 + step * 0.05,
  })),
  { atSec: 0.85, sound: chirp(1600, 2800, 0.15), gain: 0.8 },
  { atSec: 1.04, sound: chirp(1700, 3100, 0.26), gain: 0.8 },
]);

const SOUNDS = {
  right: withPeak(RIGHT, -12),
  wrong: withPeak(WRONG, -9),
  star: withPeak(STAR, -9),
  unlock: withPeak(UNLOCK, -9),
  celebrate: withPeak(CELEBRATE, -9),
  ambience: withPeak(AMBIENCE, -20),
};

export const makeSounds = async () => {
  for (const [name, samples] of Object.entries(SOUNDS)) {
    const mp3 = await encodeMp3(new Uint8Array(samples.buffer), {
      inputFormat: ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`],
      sampleRate: SAMPLE_RATE,
      kilobitsPerSecond: 24,
    });
    await saveAsset(`sounds/${name}.mp3`, mp3);
  }
};
