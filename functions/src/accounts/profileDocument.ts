import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';

import {
  DOCUMENT_FORMAT_VERSION,
  profileDocumentSchema,
  profilePath,
} from '@/domain/serverDocuments';

import { refusal } from '../calls/refusal';

import type { Profile } from '@/domain/profile';

export const profileRef = (uid: string) => getFirestore().doc(profilePath(uid));

export const newProfileDocument = (profile: Profile) => ({
  ...profile,
  createdAt: Timestamp.fromMillis(profile.createdAt),
  updatedAt: Timestamp.fromMillis(profile.updatedAt),
  progressSyncedAt: Timestamp.fromMillis(0),
  formatVersion: DOCUMENT_FORMAT_VERSION,
});

export const readProfile = async (transaction: Transaction, uid: string) => {
  const snapshot = await transaction.get(profileRef(uid));
  if (!snapshot.exists) return undefined;
  const { progressSyncedAt, ...profile } = profileDocumentSchema.parse(snapshot.data());
  return { profile, progressSyncedAt };
};

/** A deleted account's token works until it expires, so every write for an account starts here. */
export const requireProfile = async (transaction: Transaction, uid: string) => {
  const stored = await readProfile(transaction, uid);
  if (!stored) throw refusal('accountGone');
  return stored;
};
