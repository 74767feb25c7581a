import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { CATALOG_COLLECTIONS, CATALOG_REVISION_PATH } from '@/domain/catalog';

import { RUNTIME } from './settings';

// Not the event's id: an event delivered twice would bring back a revision that devices hold.
const stamp = () => getFirestore().doc(CATALOG_REVISION_PATH).set({ revision: randomUUID() });

/** One trigger for each collection, since a wildcard would also run for profiles and sign-ins. */
export const stampRevision = Object.fromEntries(
  CATALOG_COLLECTIONS.map(collection => [
    collection,
    onDocumentWritten({ ...RUNTIME, document: `${collection}/{id}`, retry: true }, stamp),
  ])
);
