import { createContext, useContext } from 'react';

import { translatorFor } from '@/i18n/translator';

import type { UiLanguage } from '@/domain/language';

/** A context, not a store, because every piece of text reads it. */
export const LanguageContext = createContext<UiLanguage>('fa-AF');

export const useTranslator = () => translatorFor(useContext(LanguageContext));
