import {
  getDocs,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import { withDeadline } from '@/utils/deadline';

const PAGE_SIZE = 200;

/** Reads in pages, each with its own deadline, so that a long list arrives over a slow line too. */
export const readPages = async (source: Query): Promise<unknown[]> => {
  const documents: QueryDocumentSnapshot[] = [];
  for (let isLastPage = false; !isLastPage;) {
    const cursor = documents.slice(-1).map(last => startAfter(last));
    const page = await withDeadline(getDocs(query(source, ...cursor, limit(PAGE_SIZE))));
    documents.push(...page.docs);
    isLastPage = page.size < PAGE_SIZE;
  }
  return documents.map(document => ({ ...document.data(), id: document.id }));
};
