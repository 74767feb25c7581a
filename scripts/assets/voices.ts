import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { assetPath, saveAsset } from './assetFiles';
import { encodeMp3 } from './mp3';
import phonemes from './phonemes.json';
import script from '../../assets/voice/script.json';

import type { Localized } from '@/domain/language';

type Spellings = Record<string, string>;

interface Speaker {
  language: keyof Localized;
  voice: string;
  wordsPerMinute: number;
  spellings?: Spellings;
}

// eSpeak NG reads Persian with Iranian vowels and has no Pashto, so both are spelled in phonemes.
// Urdu's voice has the retroflex sounds that Pashto needs.
const SPEAKERS: Speaker[] = [
  { language: 'fa', voice: 'fa', wordsPerMinute: 150, spellings: phonemes.fa },
  { language: 'ps', voice: 'ur', wordsPerMinute: 140, spellings: phonemes.ps },
  { language: 'en', voice: 'en-gb', wordsPerMinute: 145 },
];

const TRIM_FINAL_SILENCE = [
  'areverse',
  'silenceremove=start_periods=1:start_silence=0.1',
  'areverse',
];
const LEAVE_HEADROOM = 'volume=-2dB';

const spell = (word: string, spellings: Spellings) => {
  const spelling = spellings[word];
  if (!spelling) throw new Error(`Add the word "${word}" to scripts/assets/phonemes.json.`);
  return spelling;
};

/** Punctuation stays outside the brackets, where it makes the pauses and the intonation. */
const inPhonemes = (text: string, spellings: Spellings) =>
  text.replaceAll('،', ',').replace(/[^,.]+/g, clause => {
    const words = clause.trim().split(' ');
    return ` [[${words.map(word => spell(word, spellings)).join(' ')}]]`;
  });

const speak = (text: string, { voice, wordsPerMinute, spellings }: Speaker) => {
  const input = spellings ? inPhonemes(text, spellings) : text;
  const wave = execFileSync('espeak-ng', ['--stdout', `-v${voice}`, `-s${wordsPerMinute}`, input]);
  return encodeMp3(wave, {
    inputFormat: ['-f', 'wav'],
    filters: [...TRIM_FINAL_SILENCE, LEAVE_HEADROOM],
    sampleRate: 16_000,
    kilobitsPerSecond: 16,
  });
};

/** Makes only the missing clips, since a file that exists may be a speaker's recording. */
export const makeVoices = async () => {
  for (const speaker of SPEAKERS) {
    for (const [clip, texts] of Object.entries(script)) {
      const name = `voice/${speaker.language}/${clip}.mp3`;
      if (existsSync(assetPath(name))) continue;
      await saveAsset(name, await speak(texts[speaker.language], speaker));
    }
  }
};
