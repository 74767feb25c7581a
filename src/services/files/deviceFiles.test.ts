import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from './deviceFiles';
import { disk } from '../../../tests/unit/fakeFileSystem';

beforeEach(() => disk.reset());

test('files are kept where no cloud backup reaches', async () => {
  const folder = Platform.select({ ios: 'cache', android: 'documents' });
  expect(await deviceFiles.uriOf('a.mp4')).toBe(`file:///app-1/${folder}/downloads/a.mp4`);
});

test('a new phone lists nothing, and removing what is not there is no error', async () => {
  await deviceFiles.remove('a.mp4');
  expect(await deviceFiles.sizeOf('a.mp4')).toBeNull();
  expect(await deviceFiles.listNames()).toEqual([]);
});

test('a PDF goes to another app by an address that it may read', async () => {
  await deviceFiles.showPdf('a.pdf');
  expect([...startActivityAsync.mock.calls, ...shareAsync.mock.calls]).toEqual([
    Platform.select({
      android: [
        'android.intent.action.VIEW',
        { data: 'content://provider/a.pdf', type: 'application/pdf', flags: 1 },
      ],
      ios: ['file:///app-1/cache/downloads/a.pdf', { UTI: 'com.adobe.pdf' }],
    }),
  ]);
});
