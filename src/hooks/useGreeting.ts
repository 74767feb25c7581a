import { useEffect, useState } from 'react';

import { openClip } from '@/services/audio/clip';
import { soundPermit } from '@/services/audio/soundPermit';

import { useGuideVoice } from './useGuideVoice';
import { useIsInView } from './useIsInView';
import { usePreference } from './usePreference';
import ambience from '../../assets/sounds/ambience.mp3';

import type { Guidance } from '@/services/audio/guideVoices';

/** Plays a screen's Pashto voice over birdsong, unasked, while it is in view and not muted. */
export const useGreeting = (guidance: Guidance): void => {
  const { guide, hush } = useGuideVoice();
  const [isPermitted, setIsPermitted] = useState(false);
  const isMuted = usePreference('audioMuted');
  const isAudible = useIsInView() && isPermitted && !isMuted;

  useEffect(() => {
    void soundPermit.then(() => setIsPermitted(true));
  }, []);

  useEffect(() => {
    if (!isAudible) return undefined;
    const birdsong = openClip(ambience, { loop: true });
    void birdsong.play();
    return birdsong.release;
  }, [isAudible]);

  useEffect(() => {
    if (isAudible) guide(guidance, 'ps');
    return hush;
  }, [guidance, guide, hush, isAudible]);
};
