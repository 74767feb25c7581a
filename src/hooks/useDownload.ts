import { useState } from 'react';

import { isSpaceTight, totalBytes, type MediaSubject } from '@/domain/download';
import { deleteDownloads, startDownload } from '@/services/downloads/downloadQueue';
import { selectDownload, useDownloadsStore } from '@/store/downloadsStore';

import { useServices } from './useServices';

type Question = { kind: 'delete' } | { kind: 'lowSpace'; freeBytes: number };

export const useDownload = (subject: MediaSubject) => {
  const services = useServices();
  const download = useDownloadsStore(selectDownload(subject));
  const canStoreFiles = useDownloadsStore(state => state.canStoreFiles);
  const [question, setQuestion] = useState<Question | null>(null);

  const startNow = () => void startDownload(services, subject);
  const removeNow = () => void deleteDownloads(services, [subject]);

  return {
    status: download?.status ?? ('none' as const),
    progress: download?.progress ?? 0,
    bytes: totalBytes(download?.files ?? []) || subject.bytes,
    canStoreFiles,
    question,
    async start() {
      const freeBytes = await services.files.freeBytes();
      if (isSpaceTight(freeBytes, subject.bytes)) setQuestion({ kind: 'lowSpace', freeBytes });
      else startNow();
    },
    remove: download?.status === 'failed' ? removeNow : () => setQuestion({ kind: 'delete' }),
    confirm() {
      setQuestion(null);
      if (question?.kind === 'delete') removeNow();
      else startNow();
    },
    dismiss: () => setQuestion(null),
  };
};

export type DownloadView = ReturnType<typeof useDownload>;
