import { withDeadline } from '@/utils/deadline';

export interface MediaStore {
  /** An address that a player or a download can use. */
  getUrl(path: string): string;
  /** The file's size in bytes. Rejects with `MissingMediaError` if the host has no such file. */
  head(path: string): Promise<number>;
}

export class MissingMediaError extends Error {}

/** Encodes each part and drops `..`, so that a catalog path stays a path under the host's folder. */
const toUrlPath = (path: string) =>
  path
    .split(/[/\\]/)
    .filter(part => !/^\.{0,2}$/.test(part))
    .map(encodeURIComponent)
    .join('/');

/** A store over any static file host. */
export const createMediaStore = (baseUrl: string): MediaStore => {
  const getUrl = (path: string) => `${baseUrl.replace(/\/$/, '')}/${toUrlPath(path)}`;

  const head = async (path: string) => {
    const { status, ok, headers } = await withDeadline(fetch(getUrl(path), { method: 'HEAD' }));
    if (status === 404 || status === 410) throw new MissingMediaError(`${path} does not exist`);
    if (!ok) throw new Error(`The media host answered ${status} for ${path}`);
    // A Wi-Fi login page answers for every address.
    if (headers.get('content-type')?.includes('html')) throw new Error(`${path} is a web page`);
    const bytes = Number(headers.get('content-length'));
    if (!(bytes > 0)) throw new Error(`The media host gave no size for ${path}`);
    return bytes;
  };

  return { getUrl, head };
};
