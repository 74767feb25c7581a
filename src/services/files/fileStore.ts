export interface TransferOptions {
  signal: AbortSignal;
  onProgress(bytesWritten: number): void;
}

/** The app's own folder of downloads. Names are relative to it. */
export interface FileStore {
  /** Rejects if the device gives the app nowhere to keep files. */
  listNames(): Promise<string[]>;
  /** Null if there is no such file. */
  sizeOf(name: string): Promise<number | null>;
  freeBytes(): Promise<number>;
  /** Streams to disk. A failure or an abort may leave part of the file. */
  fetchInto(name: string, url: string, options: TransferOptions): Promise<void>;
  /** Replaces any file that has the new name. */
  rename(name: string, newName: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  /** An address that a player or a picture can load. */
  uriOf(name: string): Promise<string>;
  /** Hands a PDF to the system's viewer. */
  showPdf(name: string): Promise<void>;
}

export const FOLDER_NAME = 'downloads';
export const PDF_TYPE = 'application/pdf';
