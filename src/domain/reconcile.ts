import isEqual from 'lodash/isEqual';

import { settleMerged } from './learning';
import { mergeRecords } from './merge';

import type { LocalProgress, Progress } from './progress';

/**
 * A device's record once the server's copy has come. `unsent` is the device's own copy if the
 * server may not have seen all of it. The result is dirty while it holds anything the server lacks.
 */
export const reconcile = (server: Progress, unsent: Progress | undefined): LocalProgress => {
  const record = settleMerged(unsent ? mergeRecords(server, unsent) : server);
  return { ...record, dirty: !isEqual(record, server) };
};
