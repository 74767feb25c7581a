import type { Term } from '../plan';

const NON_JOINING = 'اآدذرزژو';

/** The narrator says a lone letter by its name. */
export const letter = (text: string): Term => ({
  name: `letter-${text.charCodeAt(0).toString(16)}`,
  text,
  spoken: text,
});

export const letters = (text: string): Term[] => [...text].map(letter);

export const ALPHABET = letters('ابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی');

/** The shapes that a letter takes in a word, each with the narrator's words for its place. */
export const formsOf = (text: string): Term[] => {
  const form = (shape: string, place: string) => ({
    ...letter(text),
    text: shape,
    spoken: `${text} در ${place} کلمه`,
  });
  const last = form(`ـ${text}`, 'آخر');
  return NON_JOINING.includes(text)
    ? [form(text, 'اول'), last]
    : [form(`${text}ـ`, 'اول'), form(`ـ${text}ـ`, 'وسط'), last];
};
