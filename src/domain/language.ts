export const UI_LANGUAGES = ['fa-AF', 'ps', 'en'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

/** One value in each language, under the keys that the catalog uses. */
export interface Localized<Value = string> {
  fa: Value;
  ps: Value;
  en: Value;
}

export const languageKey = (language: UiLanguage): keyof Localized =>
  language === 'fa-AF' ? 'fa' : language;

export const inLanguage = <Value>(values: Localized<Value>, language: UiLanguage): Value =>
  values[languageKey(language)];

export type Direction = 'ltr' | 'rtl';

export const directionOf = (language: UiLanguage): Direction => (language === 'en' ? 'ltr' : 'rtl');

// Letters alone: Arabic digits and punctuation also stand in sums, which run left to right.
const ARABIC_LETTER =
  /[\u0620-\u064a\u066e-\u06d5\u06fa-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;

/** Course content keeps its own direction, whatever the interface's. */
export const directionOfContent = (text: string): Direction =>
  ARABIC_LETTER.test(text) ? 'rtl' : 'ltr';
