import groupBy from 'lodash/groupBy';

import {
  courseSchema,
  gameSchema,
  lessonSchema,
  unitSchema,
  type CatalogCollection,
} from '@/domain/catalog';

import { keepValidFields } from './validFields';

import type { Fault } from './fault';
import type { StoredCatalog } from './storedCatalog';
import type { z } from 'zod/v3';

interface UniqueField {
  collection: CatalogCollection;
  schema: z.AnyZodObject;
  field: string;
  /** Documents are compared only with those that share these fields. */
  within: string[];
}

const UNIQUE_FIELDS: UniqueField[] = [
  { collection: 'courses', schema: courseSchema, field: 'slug', within: [] },
  { collection: 'courses', schema: courseSchema, field: 'order', within: [] },
  { collection: 'units', schema: unitSchema, field: 'order', within: ['courseId'] },
  { collection: 'lessons', schema: lessonSchema, field: 'order', within: ['unitId'] },
  { collection: 'games', schema: gameSchema, field: 'order', within: ['lessonId'] },
];

export const findRepeatFaults = (catalog: StoredCatalog): Fault[] =>
  UNIQUE_FIELDS.flatMap(({ collection, schema, field, within }) => {
    const keyOf = (document: Record<string, unknown>) =>
      [field, ...within].map(name => document[name]);
    const comparable = keepValidFields(schema, catalog[collection]).filter(
      document => !keyOf(document).includes(undefined)
    );
    const groups = groupBy(comparable, document => JSON.stringify(keyOf(document)));
    return Object.values(groups).flatMap(([first, ...repeats]) =>
      repeats.map(({ id }) => ({
        collection,
        id,
        field,
        problem: `is the same as in ${collection}/${first?.id}`,
      }))
    );
  });
