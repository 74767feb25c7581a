import { saveCatalog, useCatalogStore } from '@/store/catalogStore';

import type { CatalogServer } from './backend';

/** Resolves to whether the catalog was fetched anew. An unchanged one costs a single read. */
export const refreshCatalog = async (server: CatalogServer): Promise<boolean> => {
  // Read first, so that an edit made during the fetch leaves the stored revision behind.
  const revision = await server.fetchRevision();
  if (revision !== null && revision === useCatalogStore.getState().revision) return false;
  saveCatalog({ revision, outline: await server.fetchOutline() });
  return true;
};
