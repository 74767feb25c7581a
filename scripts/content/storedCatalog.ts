import { CATALOG_COLLECTIONS, type CatalogCollection } from '@/domain/catalog';

import type { Firestore } from 'firebase-admin/firestore';

/** A document as an editor typed it, with its id. */
export type StoredDocument = { id: string; [field: string]: unknown };
export type StoredCatalog = Record<CatalogCollection, readonly StoredDocument[]>;

export const readCollection = async (
  db: Firestore,
  name: CatalogCollection
): Promise<StoredDocument[]> => {
  const { docs } = await db.collection(name).get();
  return docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
};

/** Drafts too. Costs one read for each document. */
export const readCatalog = async (db: Firestore): Promise<StoredCatalog> =>
  Object.fromEntries(
    await Promise.all(CATALOG_COLLECTIONS.map(async name => [name, await readCollection(db, name)]))
  );
