import { z } from 'zod/v3';

import {
  CATALOG_COLLECTIONS,
  courseSchema,
  gameItemSchema,
  gameSchema,
  lessonSchema,
  resourceSchema,
  unitSchema,
} from '@/domain/catalog';

import type { Fault } from './fault';
import type { StoredCatalog } from './storedCatalog';

const httpsAddress = z.string().startsWith('https://', 'must be a whole https:// address');

const SCHEMAS = {
  courses: courseSchema.extend({
    houseImageUrl: courseSchema.shape.houseImageUrl.pipe(httpsAddress.nullable()),
  }),
  units: unitSchema,
  lessons: lessonSchema,
  resources: resourceSchema,
  games: gameSchema,
  gameItems: gameItemSchema,
};

const errorMap: z.ZodErrorMap = (_issue, { data, defaultError }) => ({
  message: (data ?? '') === '' ? 'is missing' : defaultError,
});

/** Fields that are missing, of the wrong type or out of bounds. */
export const findFieldFaults = (catalog: StoredCatalog): Fault[] =>
  CATALOG_COLLECTIONS.flatMap(collection =>
    catalog[collection].flatMap(document => {
      const issues = SCHEMAS[collection].safeParse(document, { errorMap }).error?.issues ?? [];
      return issues.map(({ path, message }) => ({
        collection,
        id: document.id,
        field: path.join('.'),
        problem: message,
      }));
    })
  );
