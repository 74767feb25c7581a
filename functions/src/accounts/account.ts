import { createHash, randomUUID } from 'node:crypto';

import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { blankProfile, type Preferences, type Profile } from '@/domain/profile';

import { newProfileDocument, profileRef, readProfile } from './profileDocument';

/**
 * Hashed, because Firestore quotes paths in its errors and those are logged. The hash takes no
 * secret, so that replacing CODE_SECRET parts nobody from their account.
 */
const phoneLinkRef = (phone: string) =>
  getFirestore().collection('phoneLinks').doc(createHash('sha256').update(phone).digest('hex'));

export const findOrCreateAccount = async (
  transaction: Transaction,
  phone: string,
  preferences: Preferences
): Promise<Profile> => {
  const uid: unknown = (await transaction.get(phoneLinkRef(phone))).get('uid');
  const existing = typeof uid === 'string' ? await readProfile(transaction, uid) : undefined;
  if (existing) return existing.profile;

  const profile = blankProfile({ id: randomUUID(), phone }, preferences, Date.now());
  transaction.create(profileRef(profile.id), newProfileDocument(profile));
  transaction.set(phoneLinkRef(phone), { uid: profile.id });
  return profile;
};

/** Removes the profile and frees its number in one step. Nothing can be written for it afterwards. */
export const closeAccount = (uid: string): Promise<void> =>
  getFirestore().runTransaction(async transaction => {
    // Not parsed as a whole: a damaged profile must still be deletable.
    const phone: unknown = (await transaction.get(profileRef(uid))).get('phone');
    if (typeof phone === 'string') transaction.delete(phoneLinkRef(phone));
    transaction.delete(profileRef(uid));
  });
