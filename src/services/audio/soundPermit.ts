import { setAudioModeAsync } from 'expo-audio';

/** Resolves once unasked sound can play. The ringer switch must not silence a lesson. */
export const soundPermit: Promise<unknown> = setAudioModeAsync({ playsInSilentMode: true });
