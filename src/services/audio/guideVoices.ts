import { languageKey, type UiLanguage } from '@/domain/language';

import type script from '../../../assets/voice/script.json';

export type Guidance = keyof typeof script;

const voiceFiles = require.context('../../../assets/voice', true, /\.mp3$/);

export const guideVoice = (guidance: Guidance, language: UiLanguage): number =>
  voiceFiles<number>(`./${languageKey(language)}/${guidance}.mp3`);
