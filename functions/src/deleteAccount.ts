import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { CALLS, type CallReply } from '@/domain/calls';

import { closeAccount } from './accounts/account';
import { profileRef } from './accounts/profileDocument';
import { requireData, requireUid } from './calls/request';
import { RUNTIME } from './settings';

const deleteAuthUser = async (uid: string) => {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
};

export const deleteAccount = onCall(
  RUNTIME,
  async (request): Promise<CallReply<'deleteAccount'>> => {
    const uid = requireUid(request);
    requireData(request, CALLS.deleteAccount.request);

    // Each step can be repeated. The auth user goes last, since a repeat needs its token.
    await closeAccount(uid);
    await getFirestore().recursiveDelete(profileRef(uid));
    await deleteAuthUser(uid);
    return {};
  }
);
