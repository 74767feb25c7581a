import omit from 'lodash/omit';

import type { StoredDocument } from './storedCatalog';
import type { z } from 'zod/v3';

/** Each document's valid fields, as the app reads them, so that one fault does not hide another. */
export const keepValidFields = <Schema extends z.AnyZodObject>(
  schema: Schema,
  documents: readonly StoredDocument[]
): (Partial<z.output<Schema>> & { id: string })[] => {
  const lenient: z.ZodTypeAny = schema.partial();
  return documents.map(document => {
    const issues = schema.safeParse(document).error?.issues ?? [];
    const faultyFields = issues.map(({ path }) => String(path[0]));
    return lenient.parse(omit(document, faultyFields));
  });
};
