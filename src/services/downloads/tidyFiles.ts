import { emptyDownload, type Download } from '@/domain/download';
import {
  allDownloads,
  findDownload,
  saveDownload,
  useDownloadsStore,
} from '@/store/downloadsStore';
import { isStorageReadable } from '@/store/storage';

import type { FileStore } from '../files/fileStore';

/** Removes those of these files that no download lists, so a shared one stays for its other lesson. */
export const removeUnlisted = async (files: FileStore, names: readonly string[]): Promise<void> => {
  const listed = new Set(
    allDownloads().flatMap(download => download.files.map(file => file.localUri))
  );
  // One that will not go now is removed at the next launch.
  await Promise.allSettled(names.filter(name => !listed.has(name)).map(name => files.remove(name)));
};

export const isIntact = async (files: FileStore, download: Download): Promise<boolean> => {
  const checks = download.files.map(
    async file => (await files.sizeOf(file.localUri)) === file.bytes
  );
  return (await Promise.all(checks)).every(Boolean);
};

/** Checks the list against the disk: a download that lost a file is offered again, and strays go. */
export const auditFiles = async (files: FileStore): Promise<void> => {
  // Without the list, every file would look like a stray.
  const names = isStorageReadable() ? await files.listNames().catch(() => null) : null;
  useDownloadsStore.setState({ canStoreFiles: names !== null });
  if (!names) return;

  for (const download of allDownloads()) {
    if (!(await isIntact(files, download)) && findDownload(download.subject) === download) {
      await saveDownload(emptyDownload(download.subject, 'failed'));
    }
  }
  await removeUnlisted(files, names);
};
