import { useCallback } from 'react';

import { openClip } from '@/services/audio/clip';
import { guideVoice, type Guidance } from '@/services/audio/guideVoices';

import { useVoice } from './useVoice';

import type { UiLanguage } from '@/domain/language';

export const useGuideVoice = () => {
  const { say, hush, isSpeaking } = useVoice();

  const guide = useCallback(
    (guidance: Guidance, language: UiLanguage) => {
      const clip = openClip(guideVoice(guidance, language));
      void say(clip).finally(clip.release);
    },
    [say]
  );

  return { guide, hush, isSpeaking };
};
