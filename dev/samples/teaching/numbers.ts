import type { Term } from '../plan';

const NUMBER_NAMES = [
  ...'صفر یک دو سه چهار پنج شش هفت هشت نه ده'.split(' '),
  ...'یازده دوازده سیزده چهارده پانزده شانزده هفده هژده نزده بیست'.split(' '),
];

/** A number, pictured as that many of `thing`. */
export const number = (count: number, thing: Term): Term => {
  const spoken = NUMBER_NAMES[count];
  if (!spoken) throw new Error(`The number ${count} has no name.`);
  return {
    name: `number-${count}`,
    text: count.toLocaleString('fa-AF'),
    spoken,
    picture: thing.picture && { ...thing.picture, count },
  };
};

export const numbers = (first: number, last: number, thing: Term): Term[] =>
  Array.from({ length: last - first + 1 }, (_, index) => number(first + index, thing));
