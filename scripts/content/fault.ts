import type { CatalogCollection } from '@/domain/catalog';

export interface Fault {
  collection: CatalogCollection;
  id: string;
  field: string;
  problem: string;
}

export const describeFault = ({ collection, id, field, problem }: Fault): string =>
  `${collection}/${id} ${field}: ${problem}`;
