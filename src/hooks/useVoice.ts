import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import { leaveFloor, takeFloor } from '@/services/audio/floor';

import type { Clip } from '@/services/audio/clip';

/** Says clips for a screen: one voice at a time, and none once the screen is left. */
export const useVoice = () => {
  const [isSpeaking, setIsSpeaking] = useState(false);
  const speech = useRef<{ clip: Clip }>(undefined);

  const hush = useCallback(() => speech.current?.clip.stop(), []);

  const say = useCallback(async (clip: Clip) => {
    if (!focusManager.isFocused()) return;
    const thisSpeech = { clip };
    speech.current = thisSpeech;
    takeFloor(clip.stop);
    setIsSpeaking(true);
    await clip.play();
    if (speech.current !== thisSpeech) return;
    leaveFloor(clip.stop);
    setIsSpeaking(false);
  }, []);

  useFocusEffect(useCallback(() => hush, [hush]));

  return { say, hush, isSpeaking };
};
