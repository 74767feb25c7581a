import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { preparePage } from '@/services/device/preparePage';
import { deviceFiles } from '@/services/files/deviceFiles';
import { createMediaStore } from '@/services/media/mediaStore';
import { withDeadline } from '@/utils/deadline';

import { App } from '../App';
import { DEV_HOST } from './app/devHost';
import { overrides } from './app/overrides';
import { SmsInbox, withInbox } from './app/SmsInbox';
import { originOf } from './stack/addresses';

import type { Services } from '@/services/services';

const services: Services = {
  connect: async () =>
    withInbox((await withDeadline(import('./app/emulatorBackend'))).emulatorBackend),
  media: createMediaStore(overrides.mediaBaseUrl ?? `${originOf('devServer', DEV_HOST)}/media`),
  files: deviceFiles,
};

const DevApp = () => (
  <View style={{ flex: 1 }}>
    <App services={services} />
    <SmsInbox />
  </View>
);

// Only an export has a service worker; under Metro it would hide each edit.
if (!__DEV__) preparePage();
registerRootComponent(DevApp);
