import { z } from 'zod/v3';

import { folderOf, type Owner } from './learnerStore';
import { readValue, writeValue } from './storage';

const keyOf = (owner: Owner, resourceId: string) => `${folderOf(owner)}listening/${resourceId}`;

/** Where a learner stopped in an audio resource, in seconds. It stays on this device. */
export const readListeningPosition = async (owner: Owner, resourceId: string): Promise<number> =>
  (await readValue(keyOf(owner, resourceId), z.number().nonnegative())) ?? 0;

export const saveListeningPosition = (owner: Owner, resourceId: string, seconds: number): void =>
  void writeValue(keyOf(owner, resourceId), Math.floor(seconds));
