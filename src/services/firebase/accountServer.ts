import {
  collection,
  doc,
  getDoc,
  orderBy,
  query,
  serverTimestamp,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import {
  profileDocumentSchema,
  profilePath,
  progressDocumentSchema,
  progressPath,
} from '@/domain/serverDocuments';
import { withDeadline } from '@/utils/deadline';

import { RefusedError, type AccountServer } from '../backend';
import { callFunction } from './callFunction';
import { readPages } from './readPages';

import type { FirebaseClients } from './clients';

export const createAccountServer = (
  { auth, firestore, functions }: FirebaseClients,
  uid: string
): AccountServer => {
  const profileDocument = doc(firestore, profilePath(uid));

  /** On a shared phone, one learner's work must never go up under another's sign-in. */
  const asOwner =
    <Args extends unknown[], Result>(request: (...args: Args) => Promise<Result>) =>
    async (...args: Args) => {
      await withDeadline(auth.authStateReady());
      if (auth.currentUser?.uid === uid) return request(...args);
      const { exists } = await callFunction(functions, 'accountExists', { uid });
      throw new RefusedError({ reason: exists ? 'signedOut' : 'accountGone' });
    };

  return {
    fetchProfile: asOwner(async () => {
      const snapshot = await withDeadline(getDoc(profileDocument));
      if (!snapshot.exists()) throw new RefusedError({ reason: 'accountGone' });
      const { progressSyncedAt, ...profile } = profileDocumentSchema.parse(snapshot.data());
      return { profile, progressSyncedAt };
    }),

    updateProfile: asOwner(edits =>
      withDeadline(updateDoc(profileDocument, { ...edits, updatedAt: serverTimestamp() }))
    ),

    fetchProgressAfter: asOwner(async syncedAt => {
      const changed = query(
        collection(firestore, progressPath(uid)),
        where('syncedAt', '>', Timestamp.fromMillis(syncedAt)),
        orderBy('syncedAt')
      );
      return progressDocumentSchema.array().parse(await readPages(changed));
    }),

    mergeProgress: asOwner(
      async progress => (await callFunction(functions, 'mergeProgress', { progress })).progress
    ),

    claimGuest: asOwner(request => callFunction(functions, 'claimGuest', request)),

    deleteAccount: asOwner(async () => {
      await callFunction(functions, 'deleteAccount', {});
    }),
  };
};
