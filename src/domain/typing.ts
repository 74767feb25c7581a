const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Drops the invisible marks and outer spaces that come with pasted text. U+200C is spelling, and stays. */
export const tidyText = (typed: string): string => typed.replace(DIRECTION_MARKS, '').trim();

/** Tidies a typed number and writes its Persian or Arabic digits in ASCII. */
export const tidyDigits = (typed: string): string =>
  // Both runs of digits start at a multiple of 16.
  tidyText(typed).replace(EASTERN_DIGITS, digit => String(digit.charCodeAt(0) % 16));

/** Reads a typed number; anything else is returned as it came, for a schema to refuse. */
export const readNumber = (value: unknown): unknown => {
  if (typeof value !== 'string') return value;
  const digits = tidyDigits(value);
  return /^-?\d+(\.\d+)?$/.test(digits) ? Number(digits) : value;
};
