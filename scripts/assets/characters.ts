import range from 'lodash/range';

const span = (first: number, last: number) => String.fromCodePoint(...range(first, last + 1));

const ASCII = span(0x20, 0x7e);
const ASCII_WITHOUT_LETTERS = ASCII.replace(/[a-z]/gi, '');
const SIGNS = '\u00a0«»·×÷−–—‘’“”•…';
/** For names, and for Dari and Arabic words spelled in Latin letters. */
const ACCENTED_LETTERS = `${span(0xc0, 0xff)}ĀāĒēĪīŌōŪūʻʼ`;

const ARABIC_LETTERS = span(0x621, 0x63a) + span(0x640, 0x64a);
const DARI_LETTERS = 'پچژکگیۀ';
const PASHTO_LETTERS = 'ټځڅډړږښګڼېۍ';
const UZBEK_LETTERS = 'ۆۇۉ';
/** Pashto typed on an Urdu keyboard holds these. */
const URDU_VARIANTS = 'ھہے';
const VOWEL_MARKS = `${span(0x64b, 0x655)}\u0670`;
const ARABIC_DIGITS = span(0x660, 0x669) + span(0x6f0, 0x6f9);
const ARABIC_PUNCTUATION = '،؛؟٪٫٬۔';
const JOINERS_AND_DIRECTION_MARKS = span(0x200c, 0x200f);
/** Carries a vowel mark that is shown without a letter. */
const DOTTED_CIRCLE = '\u25cc';
const QURANIC_MARKS = `${span(0x610, 0x61a)}${span(0x656, 0x658)}${span(0x6d6, 0x6ed)}${span(0x8f0, 0x8f2)}ٱ﴾﴿`;

const ARABIC_SCRIPT =
  ARABIC_LETTERS +
  DARI_LETTERS +
  PASHTO_LETTERS +
  UZBEK_LETTERS +
  URDU_VARIANTS +
  VOWEL_MARKS +
  ARABIC_DIGITS +
  ARABIC_PUNCTUATION +
  JOINERS_AND_DIRECTION_MARKS;

/** What each kind of font keeps. Any other character is drawn in the device's own font. */
export const CHARACTERS = {
  latinInterface: ASCII + SIGNS + ACCENTED_LETTERS,
  arabicInterface: ASCII + SIGNS + ARABIC_SCRIPT,
  taughtWords: ASCII_WITHOUT_LETTERS + SIGNS + ARABIC_SCRIPT + QURANIC_MARKS + DOTTED_CIRCLE,
};
