import { clsx } from 'clsx';
import { Text } from 'react-native';

import { directionOfContent } from '@/domain/language';

import type { FontFamily } from '@/constants/fonts';

const VOWEL_MARK = /[\u064b-\u065f\u0670]/;
const FONT: FontFamily = 'naskh';

/** Arabic digits and the Arabic question mark would each turn part of a sum round. */
const forceLeftToRight = (text: string) => `\u202d${text}\u202c`;

/** A letter, a word or a sum from a course, in its own direction whatever the interface's. */
export const TaughtText = ({ children, size }: { children: string; size: 'prompt' | 'option' }) => {
  const direction = directionOfContent(children);
  return (
    <Text
      className={clsx(
        'max-w-full shrink px-1 text-center text-ink',
        size === 'prompt' ? 'text-display' : 'text-word',
        VOWEL_MARK.test(children) ? 'leading-vowelled' : 'leading-naskh'
      )}
      style={{ fontFamily: FONT, writingDirection: direction }}
    >
      {direction === 'ltr' ? forceLeftToRight(children) : children}
    </Text>
  );
};
