import { getLocales } from 'expo-localization';

import type { UiLanguage } from '@/domain/language';

/** Many phones in Afghanistan are left in English by owners who cannot read it, so Dari is the default. */
export const deviceLanguage = (): UiLanguage =>
  getLocales()[0].languageCode === 'ps' ? 'ps' : 'fa-AF';
