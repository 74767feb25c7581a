import { isDeepStrictEqual } from 'node:util';

import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { MAX_RECORDS_PER_MERGE } from '@/domain/calls';
import { mergeRecords } from '@/domain/merge';

import { requireRoomFor } from './bounds';
import { progressCollection, recordsIn, toProgressDocument } from './progressDocuments';
import { profileRef, requireProfile } from '../accounts/profileDocument';

import type { Progress } from '@/domain/progress';

/** Merges received records into an account in one transaction, and returns the server's copies. */
export const storeRecords = (uid: string, records: readonly Progress[]): Promise<Progress[]> =>
  getFirestore().runTransaction(async transaction => {
    const { progressSyncedAt } = await requireProfile(transaction, uid);
    if (records.length === 0) return [];

    const collection = progressCollection(uid);
    const refs = records.map(record => collection.doc(record.lessonId));
    const stored = recordsIn(await transaction.getAll(...refs));
    const newCount = records.length - stored.size;
    if (newCount > 0) {
      requireRoomFor((await transaction.get(collection.count())).data().count + newCount);
    }

    const merged = records.map(record =>
      mergeRecords(record, stored.get(record.lessonId) ?? record)
    );
    const changed = merged.filter(
      record => !isDeepStrictEqual(record, stored.get(record.lessonId))
    );
    if (changed.length === 0) return merged;

    // Stamps rise with each commit, even if servers' clocks differ, so a pull misses no record.
    const syncedAt = Timestamp.fromMillis(Math.max(Date.now(), progressSyncedAt + 1));
    for (const record of changed) {
      transaction.set(collection.doc(record.lessonId), toProgressDocument(record, syncedAt));
    }
    transaction.update(profileRef(uid), { progressSyncedAt: syncedAt });
    return merged;
  });

/** For more records than one transaction holds. If it is cut off, a repeat finishes it. */
export const storeInChunks = async (uid: string, records: readonly Progress[]) => {
  for (let start = 0; start < records.length; start += MAX_RECORDS_PER_MERGE) {
    await storeRecords(uid, records.slice(start, start + MAX_RECORDS_PER_MERGE));
  }
};
