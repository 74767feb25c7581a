import { onlineManager } from '@tanstack/react-query';

export const whenOnline = (): Promise<void> =>
  new Promise(resolve => {
    if (onlineManager.isOnline()) return resolve();
    const stopWatching = onlineManager.subscribe(() => {
      stopWatching();
      resolve();
    });
  });
