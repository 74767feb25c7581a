import { onCall } from 'firebase-functions/https';

import { CALLS, type CallReply } from '@/domain/calls';

import { requireData, requireUid } from './calls/request';
import { uploadBoundsSchema } from './progress/bounds';
import { receiveRecords } from './progress/receiveRecords';
import { storeRecords } from './progress/storeRecords';
import { RUNTIME } from './settings';

export const mergeProgress = onCall(
  RUNTIME,
  async (request): Promise<CallReply<'mergeProgress'>> => {
    const uid = requireUid(request);
    requireData(request, uploadBoundsSchema);
    const { progress } = requireData(request, CALLS.mergeProgress.request);
    return { progress: await storeRecords(uid, receiveRecords(uid, progress)) };
  }
);
