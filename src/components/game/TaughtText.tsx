import { clsx } from 'clsx';
import { Text, useWindowDimensions } from 'react-native';

import { directionOfContent } from '@/domain/language';

import type { FontFamily } from '@/constants/fonts';

const VOWEL_MARKS = /[\u064b-\u065f\u0670]/g;
const FONT: FontFamily = 'naskh';
const SIZES = ['text-score', 'text-display', 'text-word'];
const SHORT_SCREEN = 700;

type Place = 'prompt' | 'option';

/** Arabic digits and the Arabic question mark would each turn part of a sum round. */
const forceLeftToRight = (text: string) => `\u202d${text}\u202c`;

/** As large as fits, since a beginner must tell one dot from two. An option has half the width. */
const sizeFor = (letters: number, place: Place, screenHeight: number) => {
  const mostLetters = place === 'prompt' ? [5, 12] : [2, 5];
  const stepsDown = mostLetters.filter(most => letters > most).length;
  return SIZES[Math.max(stepsDown, screenHeight < SHORT_SCREEN ? 1 : 0)];
};

/** A letter, a word or a sum from a course, in its own direction whatever the interface's. */
export const TaughtText = ({ children, place }: { children: string; place: Place }) => {
  const direction = directionOfContent(children);
  const { height } = useWindowDimensions();
  const letters = children.replace(VOWEL_MARKS, '').length;
  return (
    <Text
      allowFontScaling={false}
      className={clsx(
        'max-w-full shrink px-1 text-center text-ink',
        sizeFor(letters, place, height),
        letters < children.length ? 'leading-vowelled' : 'leading-naskh'
      )}
      style={{ fontFamily: FONT, writingDirection: direction }}
    >
      {direction === 'ltr' ? forceLeftToRight(children) : children}
    </Text>
  );
};
