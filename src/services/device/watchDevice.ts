import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { retryRefusedWrites } from '@/store/storage';

import { hushFloor } from '../audio/floor';

/** Feeds the connection and foreground state to React Query, where the whole app reads them. */
export const watchDevice = (): (() => void) => {
  // The reachability check would call a third party, telling it that the app is in use.
  configure({ reachabilityShouldRun: () => false });
  const stopWatchingNetwork = addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false)
  );

  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') retryRefusedWrites();
    else hushFloor();
  });

  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
};
