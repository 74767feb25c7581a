import { ffmpeg, flags } from './programs';
import { SAMPLE_RATE, speak } from './voice';

import type { Term } from '../plan';

const BYTES_PER_SAMPLE = 2;

/** Makes ffmpeg read samples from its standard input. */
export const SOUND_INPUT = flags(`-f s16le -ar ${SAMPLE_RATE} -ac 1 -i -`);

export const silence = (seconds: number): Buffer =>
  Buffer.alloc(Math.round(seconds * SAMPLE_RATE) * BYTES_PER_SAMPLE);

export const secondsOf = (sound: Buffer): number => sound.length / BYTES_PER_SAMPLE / SAMPLE_RATE;

const writeMp3 = (parts: Buffer[], file: string) =>
  ffmpeg([...SOUND_INPUT, ...flags('-b:a 24k -bitexact'), file], Buffer.concat(parts));

/** The short tail keeps a player that stops early from cutting the last consonant. */
export const writePromptSound = ({ spoken }: Term, file: string): void =>
  writeMp3([speak(spoken), silence(0.15)], file);

/** Says each term twice, and leaves time to repeat it. */
export const writeReadAloud = (terms: Term[], file: string): void =>
  writeMp3(
    terms.flatMap(({ spoken }) => [speak(spoken), silence(0.7), speak(spoken), silence(1.5)]),
    file
  );
