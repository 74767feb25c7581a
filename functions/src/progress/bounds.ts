import { z } from 'zod/v3';

import { MAX_RECORDS_PER_ACCOUNT } from '@/domain/calls';
import { MAX_ID_LENGTH } from '@/domain/catalog';

import { refusal } from '../calls/refusal';

// Above a lesson's limit, since a record also keeps games that an editor has removed.
// With the id limit, it keeps the largest merge under Firestore's 10 MiB for a transaction.
const MAX_GAMES_PER_RECORD = 50;

const NOT_A_DOCUMENT_ID = /\/|^\.\.?$|^__.*__$|\p{Surrogate}/su;

const id = z.string().max(MAX_ID_LENGTH);

/** Stops at the first fault, where `z.array` would describe every fault of a huge list. */
const listOf = (item: z.ZodTypeAny, maxLength: number) =>
  z.custom(
    (list: unknown) =>
      Array.isArray(list) &&
      list.length <= maxLength &&
      list.every(entry => item.safeParse(entry).success)
  );

const recordBoundsSchema = z.object({
  lessonId: id.refine(lessonId => !NOT_A_DOCUMENT_ID.test(lessonId)),
  games: listOf(z.object({ id }), MAX_GAMES_PER_RECORD),
});

/** What storage asks of an upload. It is checked before the call's own schema, being cheaper. */
export const uploadBoundsSchema = z.object({
  progress: listOf(recordBoundsSchema, MAX_RECORDS_PER_ACCOUNT),
});

export const requireRoomFor = (recordCount: number) => {
  if (recordCount > MAX_RECORDS_PER_ACCOUNT) throw refusal('invalid');
};
