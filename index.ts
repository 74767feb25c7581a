import { registerRootComponent } from 'expo';
import { createElement, useState } from 'react';
import { withErrorBoundary } from 'react-error-boundary';

import { readSettings } from '@/config/env';
import { BadSettingsScreen } from '@/screens/BadSettingsScreen';
import { preparePage } from '@/services/device/preparePage';
import { deviceFiles } from '@/services/files/deviceFiles';
import { createMediaStore } from '@/services/media/mediaStore';
import { withDeadline } from '@/utils/deadline';

import { App } from './App';

import type { Services } from '@/services/services';

const createServices = (): Services => {
  const { firebase, mediaBaseUrl } = readSettings();
  return {
    async connect() {
      const { openBackend } = await withDeadline(import('@/services/firebase/firebaseBackend'));
      return openBackend(firebase);
    },
    media: createMediaStore(mediaBaseUrl),
    files: deviceFiles,
  };
};

const Root = () => {
  const [services] = useState(createServices);
  return createElement(App, { services });
};

preparePage();
registerRootComponent(withErrorBoundary(Root, { FallbackComponent: BadSettingsScreen }));
