import { z } from 'zod/v3';
import { create } from 'zustand';

import { outlineSchema } from '@/domain/catalog';
import { buildCurriculum, type Curriculum } from '@/domain/curriculum';

import { readValue, writeValue } from './storage';

const KEY = 'catalog';
const storedCatalogSchema = z.object({ revision: z.string().nullable(), outline: outlineSchema });
type StoredCatalog = z.infer<typeof storedCatalogSchema>;

interface CatalogState {
  /** False on a device that has never reached the server. */
  isKnown: boolean;
  revision: string | null;
  curriculum: Curriculum;
}

export const useCatalogStore = create<CatalogState>(() => ({
  isKnown: false,
  revision: null,
  curriculum: buildCurriculum({ courses: [], units: [], lessons: [] }),
}));

const show = ({ revision, outline }: StoredCatalog) =>
  useCatalogStore.setState({ isKnown: true, revision, curriculum: buildCurriculum(outline) });

export const restoreCatalog = async (): Promise<void> => {
  const stored = await readValue(KEY, storedCatalogSchema);
  if (stored) show(stored);
};

export const saveCatalog = (catalog: StoredCatalog): void => {
  show(catalog);
  void writeValue(KEY, catalog);
};
