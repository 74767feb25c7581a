import { FOLDER_NAME, PDF_TYPE, type FileStore } from './fileStore';

declare global {
  // Browsers have this for the origin-private file system; TypeScript's library does not yet.
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER_NAME, { create: true });

const handleOf = async (name: string, options?: FileSystemGetFileOptions) =>
  (await folder()).getFileHandle(name, options);

const read = async (name: string) => (await handleOf(name)).getFile();

const nullIfAbsent = (error: unknown) => {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
};

/** One address for each file, since each lives until it is revoked. */
const addresses = new Map<string, string>();

const dropAddress = (name: string) => {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
};

export const deviceFiles: FileStore = {
  async listNames() {
    const names = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },

  sizeOf: name => read(name).then(file => file.size, nullIfAbsent),

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return Math.max(0, quota - usage);
  },

  async fetchInto(name, url, { signal, onProgress }) {
    // The HTTP cache would hold a second copy, and could hand a bad one to every retry.
    const { ok, status, body } = await fetch(url, { signal, cache: 'no-store' });
    if (!ok || !body) throw new Error(`The media host answered ${status}`);

    let bytesWritten = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(piece, stream) {
        bytesWritten += piece.length;
        onProgress(bytesWritten);
        stream.enqueue(piece);
      },
    });
    const file = await handleOf(name, { create: true });
    await body.pipeThrough(counter).pipeTo(await file.createWritable(), { signal });
  },

  async rename(name, newName) {
    dropAddress(newName);
    await (await handleOf(name)).move(await folder(), newName);
  },

  async remove(name) {
    dropAddress(name);
    await (await folder()).removeEntry(name).catch(nullIfAbsent);
  },

  async uriOf(name) {
    const file = await read(name);
    const address = addresses.get(name) ?? URL.createObjectURL(file);
    addresses.set(name, address);
    return address;
  },

  async showPdf(name) {
    // The type is fixed here, so that no file can run as a page of the app's own origin.
    const pdf = new Blob([await read(name)], { type: PDF_TYPE });
    // The address is never revoked, since the viewer reads it again to save or print.
    window.open(URL.createObjectURL(pdf), '_blank', 'noopener');
  },
};
