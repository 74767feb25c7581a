import { z } from 'zod/v3';

import { profileSchema } from './profile';
import { progressSchema } from './progress';

/** Written as `formatVersion` on every profile and progress document. */
export const DOCUMENT_FORMAT_VERSION = 1;

export const profilePath = (uid: string): string => `profiles/${uid}`;
export const progressPath = (uid: string): string => `${profilePath(uid)}/progress`;

/** A Firestore timestamp, from the app's SDK or the server's, to milliseconds. */
const timestamp = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => seconds * 1000 + Math.round(nanoseconds / 1e6));

export const profileDocumentSchema = profileSchema.extend({
  createdAt: timestamp,
  updatedAt: timestamp,
  /** The newest `syncedAt` of the profile's records. Every progress write raises it. */
  progressSyncedAt: timestamp,
});

/** The document also holds `syncedAt`, the server's write time, by which devices pull changes. */
export const progressDocumentSchema = progressSchema.extend({
  positionSavedAt: timestamp,
  updatedAt: timestamp,
});
