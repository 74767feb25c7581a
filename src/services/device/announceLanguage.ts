import { I18nManager } from 'react-native';

import { directionOf, type UiLanguage } from '@/domain/language';

/** The app's own layout turns at once; Android's native widgets follow from the next launch. */
export const announceLanguage = (language: UiLanguage): void => {
  const isRightToLeft = directionOf(language) === 'rtl';
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
};
