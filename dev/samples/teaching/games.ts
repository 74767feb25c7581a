import sortBy from 'lodash/sortBy';

import { stableShuffle } from '../stableShuffle';

import type { GamePlan, Question, Term } from '../plan';

export const SHORT_GAME_ITEMS = 6;
const WRONG_OPTIONS = 3;
/** A Dari speaker hears no difference within each of these, so they never compete. */
const SAME_SOUNDS = ['تط', 'ثسص', 'ذزضظ', 'حه', 'اآعء'];

const soundAlike = (a: Term, b: Term) =>
  a.text === b.text || SAME_SOUNDS.some(group => group.includes(a.text) && group.includes(b.text));

/** Wrong options are the answer's neighbours: look-alikes in the alphabet, near misses in numbers. */
export const askAmong = (answer: Term, pool: readonly Term[]): Question => {
  const position = pool.findIndex(term => term.text === answer.text);
  const rivals = pool.filter(term => !soundAlike(term, answer));
  const nearest = sortBy(rivals, term => Math.abs(pool.indexOf(term) - position));
  return { prompt: answer, answer, wrong: nearest.slice(0, WRONG_OPTIONS) };
};

/** Asks in another order than the video's, so that the order is no clue. */
export const askEach = (terms: readonly Term[], pool = terms): Question[] =>
  stableShuffle(terms, 'questions').map(term => askAmong(term, pool));

export const matchImage = (questions: Question[]): GamePlan => ({ kind: 'match_image', questions });

export const listenChoose = (questions: Question[]): GamePlan => ({
  kind: 'listen_choose',
  questions,
});
