import { expect } from '@playwright/test';
import {
  collection,
  collectionGroup,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';

import { CLIENTS, isAllowed, test } from './fixtures';

// More than the 20 lookups that the emulator allows a rule, so a lookup for each result would fail.
const PAGE_SIZE = 25;

for (const { name, field, live, draft } of [
  { name: 'courses', field: 'published', live: true, draft: false },
  { name: 'lessons', field: 'published', live: true, draft: false },
  { name: 'resources', field: 'lessonId', live: 'live', draft: 'draft' },
  { name: 'games', field: 'lessonId', live: 'live', draft: 'draft' },
  { name: 'gameItems', field: 'gameId', live: 'live', draft: 'draft' },
]) {
  const page = (db, value, ...cursor) =>
    getDocs(query(collection(db, name), where(field, '==', value), limit(PAGE_SIZE), ...cursor));

  test(`listing ${name}, when published, gives anyone every page`, async ({ project }) => {
    const ids = Array.from({ length: PAGE_SIZE }, (_, index) => `more-${index}`).sort();
    await Promise.all(ids.map(id => project.admin.doc(`${name}/${id}`).set({ [field]: live })));

    for (const client of CLIENTS) {
      const first = await page(project[client], live);
      const second = await page(project[client], live, startAfter(first.docs.at(-1)));
      expect([...first.docs, ...second.docs].map(({ id }) => id)).toEqual(['live', ...ids]);
    }
  });

  test(`listing ${name}, when in draft, is refused to everyone`, async ({ project }) => {
    for (const client of CLIENTS) {
      expect(await isAllowed(page(project[client], draft)), client).toBe(false);
    }
  });
}

test('listing game items, when a game has moved to a draft lesson, is refused', async ({
  project,
}) => {
  await project.admin.doc('games/live').update({ lessonId: 'draft' });

  const items = query(collection(project.signedOut, 'gameItems'), where('gameId', '==', 'live'));
  expect(await isAllowed(getDocs(items))).toBe(false);
});

test('pulling progress, after a cursor, gives the owner the newer records', async ({ project }) => {
  await project.admin.doc('profiles/owner/progress/newer').set({ syncedAt: new Date(2001) });

  const pulled = await getDocs(
    query(
      collection(project.owner, 'profiles/owner/progress'),
      where('syncedAt', '>', new Date(2000)),
      orderBy('syncedAt')
    )
  );

  expect(pulled.docs.map(({ id }) => id)).toEqual(['newer']);
});

test('listing progress, across all profiles, is refused', async ({ project }) => {
  expect(await isAllowed(getDocs(collectionGroup(project.owner, 'progress')))).toBe(false);
});
