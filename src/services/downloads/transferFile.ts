import { PATIENCE_MS } from '@/utils/deadline';

import type { TransferOptions } from '../files/fileStore';
import type { Services } from '../services';
import type { LocalFile } from '@/domain/download';

/** Puts a whole file on the device under its name, or rejects and leaves nothing. */
export const transferFile = async (
  { files, media }: Services,
  { path, localUri, bytes }: LocalFile,
  { signal, onProgress }: TransferOptions
): Promise<void> => {
  // Another lesson may have brought it already.
  if ((await files.sizeOf(localUri)) === bytes) return;

  const partName = `${localUri}.part`;
  const transfer = new AbortController();
  const stop = () => transfer.abort();
  let stallTimer = setTimeout(stop, PATIENCE_MS);
  signal.addEventListener('abort', stop);
  if (signal.aborted) stop();

  try {
    await files.fetchInto(partName, media.getUrl(path), {
      signal: transfer.signal,
      onProgress(bytesWritten) {
        clearTimeout(stallTimer);
        if (bytesWritten > bytes) stop();
        if (transfer.signal.aborted) return;
        stallTimer = setTimeout(stop, PATIENCE_MS);
        onProgress(bytesWritten);
      },
    });
    if ((await files.sizeOf(partName)) !== bytes) throw new Error(`${path} came at the wrong size`);
    await files.rename(partName, localUri);
  } catch (error) {
    await files.remove(partName);
    throw error;
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', stop);
  }
};
