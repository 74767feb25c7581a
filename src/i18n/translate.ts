import { I18n } from 'i18n-js';

import en from './locales/en.json';
import fa from './locales/fa.json';
import ps from './locales/ps.json';

import type { UiLanguage } from '@/domain/language';

type Messages = typeof en;

/** Typed by the English file, so a missing translation fails the type check. */
const MESSAGES: Record<UiLanguage, Messages> = { en, 'fa-AF': fa, ps };

/** Each language under its own name, whatever the interface's. */
export const LANGUAGE_NAMES: Record<UiLanguage, string> = {
  'fa-AF': 'دری',
  ps: 'پښتو',
  en: 'English',
};

export type MessageKey = {
  [Section in keyof Messages]: `${Section}.${keyof Messages[Section] & string}`;
}[keyof Messages];

export type MessageValues = Record<string, string | number>;

export const localDigits = (language: UiLanguage, value: string | number): string => {
  const { digits, decimalPoint } = MESSAGES[language].format;
  return String(value).replace(/[\d.]/g, sign => digits[Number(sign)] ?? decimalPoint);
};

const i18n = new I18n(MESSAGES);

// In one pass, unlike the library's own, so a title that looks like a placeholder stays text.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) =>
    typeof values[name] === 'number' ? localDigits(values.locale, values[name]) : values[name]
  );

/** Numbers among the values are written in the language's digits. */
export const translate = (language: UiLanguage, key: MessageKey, values?: MessageValues): string =>
  i18n.t(key, { ...values, locale: language });
