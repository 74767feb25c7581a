import { useState } from 'react';

import { isSpaceTight, totalBytes, type MediaSubject } from '@/domain/download';
import { deleteDownloads, startDownload } from '@/services/downloads/downloadQueue';
import { selectDownload, useDownloadsStore } from '@/store/downloadsStore';

import { useServices } from './useServices';

export const useDownload = (subject: MediaSubject) => {
  const services = useServices();
  const download = useDownloadsStore(selectDownload(subject));
  const canStoreFiles = useDownloadsStore(state => state.canStoreFiles);
  /** Set while the learner is being warned that this is all the space there is. */
  const [scarceBytes, setScarceBytes] = useState<number | null>(null);

  const dismissWarning = () => setScarceBytes(null);

  const startAnyway = () => {
    dismissWarning();
    void startDownload(services, subject);
  };

  const start = async () => {
    const freeBytes = await services.files.freeBytes();
    if (isSpaceTight(freeBytes, subject.bytes)) setScarceBytes(freeBytes);
    else startAnyway();
  };

  return {
    status: download?.status ?? ('none' as const),
    progress: download?.progress ?? 0,
    bytes: totalBytes(download?.files ?? []) || subject.bytes,
    canStoreFiles,
    scarceBytes,
    start,
    startAnyway,
    dismissWarning,
    remove: () => deleteDownloads(services, [subject]),
  };
};

export type DownloadView = ReturnType<typeof useDownload>;
