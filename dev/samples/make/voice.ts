import memoize from 'lodash/memoize';

import { DARI_PHONEMES } from './dariPhonemes';
import { flags, run } from './programs';

/** Sound passes between the programs as raw 16-bit mono samples at this rate. */
export const SAMPLE_RATE = 22050;

/** Only the Qaida is written with vowel marks, so they tell Arabic from Dari. */
const VOWEL_MARK = /[\u064e-\u0652]/;

/** The Arabic voice reads the rest of the Qaida well, but says this one as "hamzat". */
const ARABIC_RESPELLINGS: Record<string, string> = { هَمْزَة: "[[h'amza]]" };

const phonemesOf = (word: string) => {
  const phonemes = DARI_PHONEMES[word];
  if (!phonemes) throw new Error(`Add the pronunciation of ${word} to dariPhonemes.ts.`);
  return phonemes;
};

const espeakArguments = (line: string) => {
  if (VOWEL_MARK.test(line)) return [...flags('-v ar -s 120'), ARABIC_RESPELLINGS[line] ?? line];
  const phonemes = line.replace('؟', '').split(' ').map(phonemesOf).join(' ');
  return [...flags('-v fa -s 130'), `[[${phonemes}]]${line.endsWith('؟') ? '?' : '.'}`];
};

/** A spoken line at an even loudness, with no silence at either end. */
export const speak = memoize((line: string): Buffer => {
  const wave = run('espeak-ng', [...flags('--stdout -a 80'), ...espeakArguments(line)]);
  const trimAndReverse = 'silence 1 0.002 0.1% reverse';
  return run(
    'sox',
    flags(
      '-V1 -D -t wav -',
      `-t raw -e signed -b 16 -r ${SAMPLE_RATE} -`,
      trimAndReverse,
      trimAndReverse,
      'norm -3'
    ),
    wave
  );
});
