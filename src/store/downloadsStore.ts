import { create } from 'zustand';

import {
  downloadKey,
  downloadSchema,
  emptyDownload,
  type Download,
  type SubjectRef,
} from '@/domain/download';

import { readAll, removeValue, writeValue } from './storage';

const PREFIX = 'download/';

interface DownloadsState {
  /** They belong to the device, and so to everyone who uses it. */
  downloads: ReadonlyMap<string, Download>;
  canStoreFiles: boolean;
}

export const useDownloadsStore = create<DownloadsState>(() => ({
  downloads: new Map(),
  canStoreFiles: true,
}));

export const selectDownload = (subject: SubjectRef) => (state: DownloadsState) =>
  state.downloads.get(downloadKey(subject));

export const selectIsDownloading = ({ downloads }: DownloadsState): boolean =>
  [...downloads.values()].some(download => download.status === 'downloading');

export const findDownload = (subject: SubjectRef): Download | undefined =>
  selectDownload(subject)(useDownloadsStore.getState());

export const allDownloads = (): Download[] => [...useDownloadsStore.getState().downloads.values()];

/** For progress, which changes too often to store. */
export const showDownload = (download: Download): void =>
  useDownloadsStore.setState(({ downloads }) => ({
    downloads: new Map(downloads).set(downloadKey(download.subject), download),
  }));

export const saveDownload = (download: Download): Promise<boolean> => {
  showDownload(download);
  return writeValue(PREFIX + downloadKey(download.subject), download);
};

export const forgetDownloads = (subjects: readonly SubjectRef[]): void => {
  const downloads = new Map(useDownloadsStore.getState().downloads);
  for (const key of subjects.map(downloadKey)) {
    downloads.delete(key);
    void removeValue(PREFIX + key);
  }
  useDownloadsStore.setState({ downloads });
};

/** A download that was under way when the app stopped has failed. */
export const restoreDownloads = async (): Promise<void> => {
  const { values } = await readAll(PREFIX, downloadSchema);
  useDownloadsStore.setState({
    downloads: new Map(
      values.map(download => [
        downloadKey(download.subject),
        download.status === 'done' ? download : emptyDownload(download.subject, 'failed'),
      ])
    ),
  });
};
