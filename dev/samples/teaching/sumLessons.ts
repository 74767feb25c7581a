import { askAmong, listenChoose, matchImage } from './games';
import { number, numbers } from './numbers';

import type { LessonPlan, Picture, Question, Slide, Term } from '../plan';
import type { Localized } from '@/domain/language';

type Sum = `${number}${'+' | '-'}${number}`;

const PLUS = { name: 'plus', text: '+', spoken: 'جمع' };
const MINUS = { name: 'minus', text: '−', spoken: 'منفی' };

const readSum = (sum: Sum) => {
  const signAt = sum.search(/[+-]/);
  return { first: Number(sum.slice(0, signAt)), change: Number(sum.slice(signAt)) };
};

const askSum = (sum: Sum, thing: Term): Question => {
  const { first, change } = readSum(sum);
  const sign = change > 0 ? PLUS : MINUS;
  const [left, right] = [number(first, thing), number(Math.abs(change), thing)];
  const result = first + change;
  // Wrong answers stay within the numbers that the learner has met.
  const known = numbers(1, Math.max(first, result) > 10 ? 20 : 10, thing);
  return {
    ...askAmong(number(result, thing), known),
    prompt: {
      name: `sum-${first}-${sign.name}-${Math.abs(change)}`,
      text: `${left.text} ${sign.text} ${right.text} = ؟`,
      spoken: `${left.spoken} ${sign.spoken} ${right.spoken} چند می‌شود؟`,
    },
  };
};

const groupsOf = (sum: Sum, picture: Picture): Picture[] => {
  const { first, change } = readSum(sum);
  return change > 0
    ? [first, change].map(count => ({ ...picture, count }))
    : [{ ...picture, count: first, crossedOut: -change }];
};

const workSum = (sum: Sum, thing: Term): Slide[] => {
  const { prompt, answer } = askSum(sum, thing);
  const groups = thing.picture && groupsOf(sum, thing.picture);
  return [
    { title: prompt.text, groups, lines: [prompt.spoken] },
    {
      title: prompt.text.replace('؟', answer.text),
      groups,
      lines: [`${answer.spoken} ${thing.spoken} می‌شود`],
    },
  ];
};

export const PLUS_SLIDE: Slide = { title: PLUS.text, lines: ['این جمع است', 'یعنی یکجا کردن'] };
export const MINUS_SLIDE: Slide = { title: MINUS.text, lines: ['این منفی است', 'یعنی کم کردن'] };

interface SumLesson {
  titles: Localized;
  seconds: number;
  /** Introduces a new sign. A lesson without one gains a game of written sums. */
  opening?: Slide;
  thing: Term;
  sums: Sum[];
}

export const sumLesson = ({ titles, seconds, opening, thing, sums }: SumLesson): LessonPlan => {
  const questions = sums.map(sum => askSum(sum, thing));
  const worked = sums.flatMap(sum => workSum(sum, thing));
  const withPictures = matchImage([...questions].reverse());
  const written = listenChoose(questions.map(question => ({ ...question, silent: true })));
  return {
    titles,
    seconds,
    slides: opening ? [opening, ...worked] : worked,
    games: opening ? [withPictures] : [withPictures, written],
  };
};
