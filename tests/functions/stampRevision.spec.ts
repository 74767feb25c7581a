import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { CATALOG_COLLECTIONS, CATALOG_REVISION_PATH } from '@/domain/catalog';

import { originOf } from '../../dev/stack/addresses';
import { requestJson } from '../../dev/stack/request';
import { adminFirestore } from '../support/emulator';

// In order, or one collection's stamp could pass for another's.
test.describe.configure({ mode: 'default' });

const readRevision = async () =>
  (await adminFirestore().doc(CATALOG_REVISION_PATH).get()).get('revision');

for (const collection of CATALOG_COLLECTIONS) {
  test(`adding, editing and removing a draft, in ${collection}, each stamp a revision`, async () => {
    const draft = adminFirestore().collection(collection).doc(`draft-${randomUUID()}`);

    for (const write of [
      () => draft.set({ published: false, order: 1 }),
      () => draft.update({ order: 2 }),
      () => draft.delete(),
    ]) {
      const before = await readRevision();
      await write();
      // Soft, so that the draft is removed after a failure too.
      await expect.configure({ soft: true, timeout: 25_000 }).poll(readRevision).not.toBe(before);
    }
  });
}

test('listing the triggers, as the emulator loaded them, finds the catalog alone', async () => {
  const { backends } = await requestJson(`${originOf('functions')}/backends`);

  const watched = backends
    .flatMap(backend => backend.functionTriggers)
    .filter(trigger => trigger.eventTrigger)
    .map(trigger => trigger.eventTrigger.eventFilterPathPatterns.document);

  expect(new Set(watched)).toEqual(new Set(CATALOG_COLLECTIONS.map(name => `${name}/{id}`)));
});
