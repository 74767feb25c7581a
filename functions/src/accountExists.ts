import { onCall } from 'firebase-functions/https';

import { CALLS, type CallReply } from '@/domain/calls';

import { profileRef } from './accounts/profileDocument';
import { requireData } from './calls/request';
import { RUNTIME } from './settings';

/**
 * Firebase signs a phone out alike for a deleted account and a lost sign-in. This tells it which.
 * It needs no token: a uid is random, and known only to the account's own devices.
 */
export const accountExists = onCall(
  RUNTIME,
  async (request): Promise<CallReply<'accountExists'>> => {
    const { uid } = requireData(request, CALLS.accountExists.request);
    return { exists: (await profileRef(uid).get()).exists };
  }
);
