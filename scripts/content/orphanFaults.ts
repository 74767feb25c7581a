import type { Fault } from './fault';
import type { StoredCatalog } from './storedCatalog';

const LINKS = [
  { collection: 'units', field: 'courseId', parents: 'courses' },
  { collection: 'lessons', field: 'unitId', parents: 'units' },
  { collection: 'resources', field: 'lessonId', parents: 'lessons' },
  { collection: 'games', field: 'lessonId', parents: 'lessons' },
  { collection: 'gameItems', field: 'gameId', parents: 'games' },
] as const;

/** Compares ids as typed: the app's queries forgive no stray space, although its schemas do. */
export const findOrphanFaults = (catalog: StoredCatalog): Fault[] =>
  LINKS.flatMap(({ collection, field, parents }) => {
    const parentIds = new Set<unknown>(catalog[parents].map(({ id }) => id));
    return catalog[collection]
      .filter(document => document[field] && !parentIds.has(document[field]))
      .map(document => ({
        collection,
        id: document.id,
        field,
        problem: `${JSON.stringify(document[field])} is not an id in ${parents}`,
      }));
  });
