import type { Backend } from './backend';
import type { FileStore } from './files/fileStore';
import type { MediaStore } from './media/mediaStore';

/** All that reaches outside the app. An entry point builds these and hands them to `<App>`. */
export interface Services {
  /** Loads the server's client on first use, so that the app starts without it. */
  connect(): Promise<Backend>;
  media: MediaStore;
  files: FileStore;
}
