import { mergeRecords } from '@/domain/merge';

import type { Progress } from '@/domain/progress';

/** An upload as the server believes it: the caller's own, one record a lesson, none from the future. */
export const receiveRecords = (uid: string, uploaded: readonly Progress[]): Progress[] => {
  const now = Date.now();
  const received = new Map<string, Progress>();
  for (const sent of uploaded) {
    const record = {
      ...sent,
      profileId: uid,
      positionSavedAt: Math.min(sent.positionSavedAt, now),
      updatedAt: Math.min(sent.updatedAt, now),
    };
    // Merging a record with itself derives its stars and puts its games in order.
    received.set(record.lessonId, mergeRecords(received.get(record.lessonId) ?? record, record));
  }
  return [...received.values()];
};
