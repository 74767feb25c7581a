import { askEach, listenChoose, SHORT_GAME_ITEMS } from './games';
import { qaidaLetters } from './qaidaLetters';
import { writingSheet } from './resources';

import type { LessonPlan, ResourcePlan, Slide, Term } from '../plan';
import type { Localized } from '@/domain/language';

/** In teaching order, under the names that Afghan teachers use. */
const VOWELS = [
  { name: 'fatha', mark: '\u064e', spoken: 'زبر', place: 'بالا' },
  { name: 'kasra', mark: '\u0650', spoken: 'زیر', place: 'پایین' },
  { name: 'damma', mark: '\u064f', spoken: 'پیش', place: 'بالا' },
] as const;
export const [FATHA, KASRA, DAMMA] = VOWELS;
type Vowel = (typeof VOWELS)[number];

/** Far enough apart in sound to tell in one short syllable. */
const VOWEL_CARRIERS = qaidaLetters('بجرسم');

const syllable = (letter: Term, vowel: Vowel): Term => ({
  name: `${letter.name}-${vowel.name}`,
  text: letter.text + vowel.mark,
  spoken: letter.text + vowel.mark,
});

/** Says each term twice, above the whole row with its place marked. */
const recite = (row: Term[]): Slide[] =>
  row.map(({ text, spoken }) => ({
    title: text,
    caption: row.map(term => term.text).join(' '),
    marked: text,
    lines: [spoken, spoken],
  }));

export const lettersLesson = (
  titles: Localized,
  seconds: number,
  texts: string,
  moreResources: ResourcePlan[] = []
): LessonPlan => {
  const letters = qaidaLetters(texts);
  return {
    titles,
    seconds,
    slides: recite(letters),
    games: [listenChoose(askEach(letters).slice(0, SHORT_GAME_ITEMS))],
    resources: [writingSheet(letters), ...moreResources],
  };
};

/** The game sets the new vowel against those that came before it. */
export const vowelLesson = (titles: Localized, seconds: number, vowel: Vowel): LessonPlan => {
  const syllables = VOWEL_CARRIERS.map(letter => syllable(letter, vowel));
  const vowelsMet = VOWELS.slice(0, VOWELS.indexOf(vowel) + 1);
  const known = VOWEL_CARRIERS.flatMap(letter => vowelsMet.map(met => syllable(letter, met)));
  return {
    titles,
    seconds,
    slides: [
      {
        title: `ـ${vowel.mark}ـ`,
        caption: vowel.spoken,
        lines: [`این ${vowel.spoken} است`, `در ${vowel.place} می‌آید`, 'با من بخوانید'],
      },
      ...recite(syllables),
    ],
    games: [listenChoose(askEach(syllables, known))],
    resources: [writingSheet(syllables)],
  };
};
