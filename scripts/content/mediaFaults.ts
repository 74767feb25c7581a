import memoize from 'lodash/memoize';
import pMap from 'p-map';
import { TimeoutError } from 'p-timeout';

import { listMediaUses, type MediaUse } from './mediaUses';
import { messageOf } from '../runCommand';

import type { Fault } from './fault';
import type { StoredCatalog } from './storedCatalog';
import type { MediaStore } from '@/services/media/mediaStore';

const CONCURRENT_REQUESTS = 8;

const isUnanswered = (error: unknown) =>
  error instanceof TypeError || error instanceof TimeoutError;

/** Asks the host once about each file, however many documents use it. */
export const findMediaFaults = async (
  catalog: StoredCatalog,
  media: MediaStore
): Promise<Fault[]> => {
  const sizeOf = memoize(media.head);

  const check = async ({ path, stated, ...place }: MediaUse): Promise<Fault[]> => {
    try {
      const bytes = await sizeOf(path);
      if (stated?.bytes === undefined || stated.bytes === bytes) return [];
      const problem = `is ${stated.bytes}, but ${path} has ${bytes} bytes`;
      return [{ ...place, field: stated.field, problem }];
    } catch (error) {
      // No document is to blame, and every other file would fail as slowly.
      if (isUnanswered(error))
        throw new Error(`The media host did not answer for ${media.getUrl(path)}`);
      return [{ ...place, problem: messageOf(error) }];
    }
  };

  return (await pMap(listMediaUses(catalog), check, { concurrency: CONCURRENT_REQUESTS })).flat();
};
