import { inLanguage, type UiLanguage } from '@/domain/language';

import type script from '../../../assets/voice/script.json';

export type Guidance = keyof typeof script;

const FOLDERS = { fa: 'fa', ps: 'ps', en: 'en' };
const voiceFiles = require.context('../../../assets/voice', true, /\.mp3$/);

export const guideVoice = (guidance: Guidance, language: UiLanguage): number =>
  voiceFiles<number>(`./${inLanguage(FOLDERS, language)}/${guidance}.mp3`);
