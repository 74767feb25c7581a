import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { effectClip, type Effect } from '@/services/audio/effects';

import { usePreference } from './usePreference';

/** Loads an effect now, and plays it each time `isDue` turns true, unless the app is muted. */
export const useSoundEffect = (effect: Effect, isDue: boolean, delayMs = 0): void => {
  const isMuted = usePreference('audioMuted');

  useEffect(() => {
    if (isMuted) return undefined;
    const clip = effectClip(effect);
    if (!isDue) return undefined;
    const timer = setTimeout(() => focusManager.isFocused() && clip.play(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, effect, isDue, isMuted]);
};
