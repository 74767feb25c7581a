import { onlineManager } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { findDownload } from '@/store/downloadsStore';

import { localNameOf } from './sources';

import type { Services } from '../services';
import type { MediaSubject } from '@/domain/download';

/** Rejects if the file is out of reach, or the device has no viewer. */
export const openPdf = async ({ files, media }: Services, subject: MediaSubject): Promise<void> => {
  const localName = localNameOf(findDownload(subject));
  if (localName && (await files.sizeOf(localName))) return files.showPdf(localName);
  if (!onlineManager.isOnline()) throw new Error('The file is not on this device');
  await Linking.openURL(media.getUrl(subject.path));
};
