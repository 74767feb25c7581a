import { directionOf, type UiLanguage } from '@/domain/language';

export const announceLanguage = (language: UiLanguage): void => {
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
};
