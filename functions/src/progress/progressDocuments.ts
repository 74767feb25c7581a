import { getFirestore, Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

import {
  DOCUMENT_FORMAT_VERSION,
  progressDocumentSchema,
  progressPath,
} from '@/domain/serverDocuments';

import type { Progress, ProgressRecords } from '@/domain/progress';

export const progressCollection = (uid: string) => getFirestore().collection(progressPath(uid));

export const toProgressDocument = (record: Progress, syncedAt: Timestamp) => ({
  ...record,
  positionSavedAt: Timestamp.fromMillis(record.positionSavedAt),
  updatedAt: Timestamp.fromMillis(record.updatedAt),
  syncedAt,
  formatVersion: DOCUMENT_FORMAT_VERSION,
});

export const byLesson = (records: readonly Progress[]): ProgressRecords =>
  new Map(records.map(record => [record.lessonId, record]));

export const recordsIn = (snapshots: readonly DocumentSnapshot[]): ProgressRecords =>
  byLesson(
    snapshots
      .filter(snapshot => snapshot.exists)
      .map(snapshot => progressDocumentSchema.parse(snapshot.data()))
  );
