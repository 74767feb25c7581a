import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The machine that runs `npm run dev`, as this browser or phone reaches it. */
export const DEV_HOST =
  Platform.OS === 'web'
    ? window.location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
