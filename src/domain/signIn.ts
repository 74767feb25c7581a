import { z } from 'zod/v3';

import { tidyDigits } from './typing';

export const COUNTRY_CODE = '+93';
export const CODE_LENGTH = 6;
const SUBSCRIBER_LENGTH = 9;
const MAX_TYPED_LENGTH = 64;

/** The messages of `phoneSchema`. */
export const PHONE_FAULTS = ['notDigits', 'notAfghan', 'tooShort', 'tooLong'] as const;
type PhoneFault = (typeof PHONE_FAULTS)[number];

const withoutSeparators = (typed: string) =>
  tidyDigits(typed).replace(/[\s().\u200c\u2010-\u2015\u2212-]/g, '');

const subscriberPart = (number: string) =>
  // A bare 93 is the country code only when more than a whole number is there.
  number.replace(/^(\+93|0093|93(?=\d{8,}))/, '').replace(/^0(?!0)/, '');

const findPhoneFault = (subscriber: string): PhoneFault | undefined => {
  if (!/^\+?\d*$/.test(subscriber)) return 'notDigits';
  if (/^(\+|00)/.test(subscriber)) return 'notAfghan';
  if (subscriber.length < SUBSCRIBER_LENGTH) return 'tooShort';
  if (subscriber.length > SUBSCRIBER_LENGTH) return 'tooLong';
  return undefined;
};

/** Any usual way to type an Afghan number, to E.164. */
export const phoneSchema = z
  .string()
  .max(MAX_TYPED_LENGTH, 'tooLong' satisfies PhoneFault)
  .transform((typed, context) => {
    const subscriber = subscriberPart(withoutSeparators(typed));
    const fault = findPhoneFault(subscriber);
    if (fault) context.addIssue({ code: 'custom', message: fault });
    return COUNTRY_CODE + subscriber;
  });

export const codeSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .transform(withoutSeparators)
  .pipe(z.string().length(CODE_LENGTH).regex(/^\d+$/));
