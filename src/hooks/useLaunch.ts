import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONTS } from '@/constants/fonts';
import { deviceLanguage } from '@/services/device/deviceLanguage';
import { watchDevice } from '@/services/device/watchDevice';
import { auditDownloads } from '@/services/downloads/downloadQueue';
import { restoreCatalog } from '@/store/catalogStore';
import { restoreDownloads } from '@/store/downloadsStore';
import { restoreSession } from '@/store/sessionStore';

import type { Services } from '@/services/services';

/** Whether the device's own data has been read. Nothing here waits for the network. */
export const useLaunch = (services: Services): boolean => {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Without a font the system's is used, which is better than no app.
    void Promise.allSettled([
      loadAsync(FONTS),
      restoreSession(deviceLanguage),
      restoreCatalog(),
      restoreDownloads(),
    ]).then(() => {
      setIsReady(true);
      return auditDownloads(services);
    });
    return watchDevice();
  }, [services]);

  return isReady;
};
