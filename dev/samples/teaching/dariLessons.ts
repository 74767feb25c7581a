import uniqBy from 'lodash/uniqBy';

import { ALPHABET, formsOf, letter, letters } from './dariLetters';
import { meetLetter, repeatWords, showForms, spellWord } from './dariSlides';
import { askEach, listenChoose, matchImage, SHORT_GAME_ITEMS } from './games';
import { wordsAloud, writingSheet } from './resources';

import type { LessonPlan, Slide, Term } from '../plan';
import type { Localized } from '@/domain/language';

interface LetterLesson {
  seconds: number;
  /** What tells the letter from its look-alikes. */
  hint: string;
  /** A word for each form of the letter: first, middle (if it joins) and last. */
  forms: Term[];
  /** More words that start with it. */
  more: Term[];
  /** Earlier letters. With these the lesson gains a listening game. */
  review?: string;
  extraSlides?: Slide[];
}

export const letterTitles = (text: string, englishName: string): Localized => ({
  fa: `حرف ${text}`,
  ps: `د ${text} توری`,
  en: `The letter ${englishName}`,
});

export const letterLesson = (
  text: string,
  englishName: string,
  { seconds, hint, forms, more, review, extraSlides = [] }: LetterLesson
): LessonPlan => {
  const words = [...forms, ...more];
  const listening = review
    ? [listenChoose([...askEach(letters(text + review), ALPHABET), ...askEach(forms)])]
    : [];
  return {
    titles: letterTitles(text, englishName),
    seconds,
    slides: [
      meetLetter(text, hint),
      ...showForms(text, forms),
      ...repeatWords(text, more),
      ...extraSlides,
    ],
    games: [matchImage(askEach(words).slice(0, SHORT_GAME_ITEMS)), ...listening],
    resources: [writingSheet(uniqBy([letter(text), ...formsOf(text), ...forms], 'text'))],
  };
};

/** Reads whole words, made only of letters that earlier lessons taught. */
export const readingLesson = (titles: Localized, seconds: number, words: Term[]): LessonPlan => ({
  titles,
  seconds,
  slides: words.flatMap(spellWord),
  games: [matchImage(askEach(words)), listenChoose(askEach(words).reverse())],
  resources: [writingSheet(words), wordsAloud(words)],
});
