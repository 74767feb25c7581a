import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { untilAborted } from '@/utils/deadline';

import { FOLDER_NAME, PDF_TYPE, type FileStore } from './fileStore';

const GRANT_READ_URI_PERMISSION = 1;

// iOS copies the documents folder to iCloud, and what a learner studies is private.
// The price is that iOS may clear its cache folder; the launch audit then offers those again.
const folder = () =>
  new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, FOLDER_NAME);
const fileNamed = (name: string) => new File(folder(), name);

const createdFolder = () => {
  const directory = folder();
  directory.create({ idempotent: true });
  return directory;
};

export const deviceFiles: FileStore = {
  listNames: async () =>
    createdFolder()
      .list()
      .map(entry => entry.name),

  async sizeOf(name) {
    const file = fileNamed(name);
    return file.exists ? file.size : null;
  },

  freeBytes: async () => Paths.availableDiskSpace,

  async fetchInto(name, url, { signal, onProgress }) {
    const transfer = File.downloadFileAsync(url, new File(createdFolder(), name), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    // On Android a cancelled transfer may never settle, so the signal itself ends the wait.
    await untilAborted(transfer, signal);
  },

  rename: (name, newName) => fileNamed(name).move(fileNamed(newName), { overwrite: true }),

  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },

  uriOf: async name => fileNamed(name).uri,

  async showPdf(name) {
    const file = fileNamed(name);
    if (Platform.OS === 'ios') return shareAsync(file.uri, { UTI: 'com.adobe.pdf' });
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: PDF_TYPE,
      flags: GRANT_READ_URI_PERMISSION,
    });
  },
};
