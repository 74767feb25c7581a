import memoize from 'lodash/memoize';

import { directionOf, inLanguage, type Localized, type UiLanguage } from '@/domain/language';

import { localDigits, translate, type MessageKey, type MessageValues } from './translate';

const twoDigits = (value: number) => String(value).padStart(2, '0');

const clockOf = (totalSeconds: number) => {
  const seconds = Math.floor(totalSeconds);
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
};

const sizeOf = (bytes: number): [MessageKey, MessageValues] => {
  const kilobytes = Math.ceil(bytes / 1e3);
  if (kilobytes < 1000) return ['format.kilobytes', { value: kilobytes }];
  const megabytes = Math.round(bytes / 1e5) / 10;
  if (megabytes < 1000) return ['format.megabytes', { value: megabytes }];
  return ['format.gigabytes', { value: Math.round(bytes / 1e8) / 10 }];
};

/** All that a screen needs to speak one language. `Intl` is not used: few engines know Pashto. */
export const translatorFor = memoize((language: UiLanguage) => {
  const t = (key: MessageKey, values?: MessageValues) => translate(language, key, values);
  return {
    language,
    direction: directionOf(language),
    t,
    titleOf: (titles: Localized) => inLanguage(titles, language),
    formatNumber: (value: number) => localDigits(language, value),
    formatPercent: (value: number) => t('format.percent', { value }),
    formatClock: (seconds: number) => localDigits(language, clockOf(seconds)),
    formatBytes: (bytes: number) => t(...sizeOf(bytes)),
    formatList: (...parts: (string | false | undefined)[]) =>
      parts.filter(Boolean).join(t('format.listSeparator')),
  };
});
