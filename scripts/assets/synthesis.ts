export const SAMPLE_RATE = 22_050;

export type Samples = Float32Array;

export interface Cue {
  atSec: number;
  sound: Samples;
  gain?: number;
}

const sampleCount = (seconds: number) => Math.round(seconds * SAMPLE_RATE);

/** A sine wave whose pitch and loudness are functions of its progress from 0 to 1. */
const tone = (
  seconds: number,
  hertzAt: (progress: number) => number,
  gainAt: (progress: number) => number
): Samples => {
  const length = sampleCount(seconds);
  let phase = 0;
  return Float32Array.from({ length }, (_, index) => {
    phase += (2 * Math.PI * hertzAt(index / length)) / SAMPLE_RATE;
    return Math.sin(phase) * gainAt(index / length);
  });
};

// Both envelopes start and end at zero, so nothing clicks.
const swell = (progress: number) => Math.sin(Math.PI * progress) ** 2;
const strike = (progress: number) =>
  Math.min(1, progress * 40) * Math.exp(-4 * progress) * (1 - progress);

/** What runs past the end wraps round to the start, so a mix can loop without a seam. */
export const mix = (seconds: number, cues: Cue[]): Samples => {
  const track = new Float32Array(sampleCount(seconds));
  for (const { atSec, sound, gain = 1 } of cues) {
    sound.forEach((sample, offset) => {
      const index = (sampleCount(atSec) + offset) % track.length;
      track[index] = (track[index] ?? 0) + sample * gain;
    });
  }
  return track;
};

export const withPeak = (samples: Samples, decibels: number): Samples => {
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  return samples.map(sample => (sample / peak) * 10 ** (decibels / 20));
};

export const chirp = (fromHertz: number, toHertz: number, seconds: number) =>
  tone(
    seconds,
    progress => fromHertz + (toHertz - fromHertz) * Math.sin(progress * 0.6 * Math.PI),
    swell
  );

/** A bubble's pitch rises as it dies away, which is what makes it sound like water. */
export const drop = (hertz: number, seconds: number) =>
  tone(seconds, progress => hertz * (1 + progress), strike);

/** The overtones of a wooden bar are not harmonics, and the higher ones die first. */
export const knock = (hertz: number, seconds: number) =>
  mix(
    seconds,
    [1, 2.76, 5.4].map(overtone => ({
      atSec: 0,
      sound: tone(seconds / overtone, () => hertz * overtone, strike),
      gain: 1 / overtone,
    }))
  );
