import { formsOf } from './dariLetters';

import type { Slide, Term } from '../plan';

export const meetLetter = (letter: string, ...hints: string[]): Slide => ({
  title: letter,
  lines: [`این حرف ${letter} است`, ...hints],
});

/** A word under its first letter. */
export const showWord = ({ text, spoken, picture }: Term): Slide => ({
  title: text.charAt(0),
  caption: text,
  marked: text.charAt(0),
  picture,
  lines: [spoken],
});

/** `examples` has one word for each form of the letter, in the same order. */
export const showForms = (letter: string, examples: Term[]): Slide[] =>
  formsOf(letter).map((form, index) => {
    const example = examples[index];
    if (!example) throw new Error(`The form ${form.text} needs an example word.`);
    return {
      ...showWord(example),
      title: form.text,
      marked: letter,
      lines: [form.spoken, example.spoken],
    };
  });

export const repeatWords = (letter: string, words: Term[]): Slide[] => [
  { title: letter, lines: ['با من بگویید', letter] },
  ...words.map(word => ({ ...showWord(word), lines: [word.spoken, word.spoken] })),
];

/** Lays out the letters one by one, then joins them into the word. */
export const spellWord = ({ text, picture }: Pick<Term, 'text' | 'picture'>): Slide[] => {
  const apart = (count: number) => [...text].slice(0, count).join(' ');
  return [
    ...[...text].map((letter, index) => ({ title: apart(index + 1), lines: [letter] })),
    { title: apart(text.length), caption: text, picture, lines: [`می‌شود ${text}`, text] },
  ];
};

export const quizLetter = (letter: string): Slide => ({
  title: letter,
  lines: ['این چیست؟', letter],
});

/** Shows the word alone, and its first letter once the learner has had time to answer. */
export const quizFirstLetter = (word: Term): Slide[] => [
  { caption: word.text, picture: word.picture, lines: [`حرف اول ${word.spoken} کدام است؟`] },
  { ...showWord(word), lines: [word.text.charAt(0)] },
];
