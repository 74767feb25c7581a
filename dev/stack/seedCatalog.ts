import { randomUUID } from 'node:crypto';

import {
  CATALOG_COLLECTIONS,
  CATALOG_REVISION_PATH,
  type CatalogCollection,
} from '@/domain/catalog';

import type { Firestore } from 'firebase-admin/firestore';

/** Loosely typed, so that tests can store an editor's slips. */
export type CatalogDocuments = Partial<
  Record<CatalogCollection, readonly { id: string; [field: string]: unknown }[]>
>;

/** Stores each document under its `id`, then stamps a new revision as the trigger would. */
export const seedCatalog = async (db: Firestore, catalog: CatalogDocuments): Promise<void> => {
  const writer = db.bulkWriter({ throttling: false });
  const writes = CATALOG_COLLECTIONS.flatMap(name =>
    (catalog[name] ?? []).map(({ id, ...fields }) =>
      writer.set(db.collection(name).doc(id), fields)
    )
  );
  await Promise.all([...writes, writer.close()]);
  await db.doc(CATALOG_REVISION_PATH).set({ revision: randomUUID() });
};
