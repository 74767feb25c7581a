/**
 * expo-file-system as its Android source behaves: a failed download leaves what it wrote, a
 * cancelled one never settles, and deleting or replacing a file throws unless asked for rightly.
 */
export const disk = {
  root: '',
  folders: new Set(),
  sizesByUri: new Map(),
  /** What the network does for each address: `{ bytes, ends: 'whole' | 'cut' | 'never' }`. */
  responses: new Map(),
  fetched: [],

  reset() {
    Object.assign(this, {
      root: 'file:///app-1',
      folders: new Set(),
      sizesByUri: new Map(),
      responses: new Map(),
      fetched: [],
    });
  },

  /** As iOS does when the app is updated. */
  moveTo(root) {
    const moved = uri => uri.replace(this.root, root);
    this.folders = new Set([...this.folders].map(moved));
    this.sizesByUri = new Map([...this.sizesByUri].map(([uri, size]) => [moved(uri), size]));
    this.root = root;
  },
};

const parentOf = uri => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (disk.folders.has(this.uri) && !idempotent) throw new Error('It already exists');
    disk.folders.add(this.uri);
  }

  list() {
    if (!disk.folders.has(this.uri)) throw new Error('No such folder');
    return [...disk.sizesByUri.keys()]
      .filter(uri => parentOf(uri) === this.uri)
      .map(uri => new File(uri));
  }
}

export class File extends Entry {
  static async downloadFileAsync(url, file, { idempotent, onProgress, signal }) {
    if (signal.aborted) throw new Error('The operation was aborted');
    const response = disk.responses.get(url);
    disk.fetched.push(url);
    if (!response) throw new Error('response has status: 404');
    if (file.exists && !idempotent) throw new Error('Destination already exists');
    if (!disk.folders.has(parentOf(file.uri))) throw new Error('No such folder');

    disk.sizesByUri.set(file.uri, response.bytes);
    onProgress({ bytesWritten: response.bytes });
    if (response.ends === 'cut') throw new Error('unexpected end of stream');
    return response.ends === 'never' ? new Promise(() => {}) : file;
  }

  get exists() {
    return disk.sizesByUri.has(this.uri);
  }

  get size() {
    return disk.sizesByUri.get(this.uri) ?? 0;
  }

  get contentUri() {
    return `content://provider/${this.name}`;
  }

  delete() {
    if (!disk.sizesByUri.delete(this.uri)) throw new Error('It does not exist');
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    const { size } = this;
    this.delete();
    disk.sizesByUri.set(destination.uri, size);
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.root, 'documents');
  },
  get cache() {
    return new Directory(disk.root, 'cache');
  },
  availableDiskSpace: 5e9,
};
