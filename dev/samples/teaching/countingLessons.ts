import { askEach, listenChoose, matchImage } from './games';
import { writingSheet } from './resources';

import type { LessonPlan, Slide, Term } from '../plan';
import type { Localized } from '@/domain/language';

export const showNumber = ({ text, spoken, picture }: Term): Slide => ({
  title: text,
  caption: spoken,
  picture,
  lines: [spoken],
});

export const countAlong = (numbers: Term[]): Slide[] =>
  numbers
    .map(showNumber)
    .map((slide, index) =>
      index === 0 ? { ...slide, lines: ['با من بشمارید', ...slide.lines] } : slide
    );

/** Counts objects beside each numeral, then names the numerals on their own. */
export const countingLesson = (
  titles: Localized,
  seconds: number,
  numbers: Term[]
): LessonPlan => ({
  titles,
  seconds,
  slides: [
    ...countAlong(numbers),
    ...numbers.map(({ text, spoken }) => ({ title: text, lines: [`این ${spoken} است`] })),
  ],
  games: [matchImage(askEach(numbers)), listenChoose(askEach(numbers).reverse())],
  resources: [writingSheet(numbers)],
});
