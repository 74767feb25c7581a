import { expect } from '@playwright/test';
import { deleteField, doc, getDoc, serverTimestamp, updateDoc } from 'firebase/firestore/lite';

import { UI_LANGUAGES } from '@/domain/language';
import { AGE_RANGE, editableProfileSchema, NAME_LENGTH } from '@/domain/profile';
import { PROVINCES } from '@/domain/provinces';
import { profileDocumentSchema } from '@/domain/serverDocuments';

import { DOCUMENTS, isAllowed, readRules, test } from './fixtures';

const PROFILE = 'profiles/owner';
const PROVINCE_CODES = PROVINCES.map(({ code }) => code);

const canEdit = (project, fields) =>
  isAllowed(updateDoc(doc(project.owner, PROFILE), { updatedAt: serverTimestamp(), ...fields }));

const around = ({ min, max }) => [min - 1, min, max, max + 1];

const CANDIDATES = {
  displayName: [
    ...['a', 'ښ'].flatMap(letter => around(NAME_LENGTH).map(length => letter.repeat(length))),
    ...[1, NAME_LENGTH.max / 2, NAME_LENGTH.max / 2 + 1].map(count => '🌷'.repeat(count)),
    ...['گل‌مکی', 'ګ\u200c'.repeat(NAME_LENGTH.max / 2), '👩‍🏫', '<b>A</b> %{n}', 'a\nb'],
    ...['', '   ', '\u200c\u200d', '\t\n\v\f\r', '\u00a0\u2003\u2028\u3000\ufeff', ['a', 'b'], 12],
  ],
  age: [...around(AGE_RANGE), 12.5, '12'],
  provinceCode: [...PROVINCE_CODES, 'AF-XXX', 'af-kab', ''],
  uiLanguage: [...UI_LANGUAGES, 'fa', 'ur'],
  audioMuted: [true, false, 'true', 0],
};

for (const [field, schema] of Object.entries(editableProfileSchema.shape)) {
  test(`editing ${field}, as the owner, passes just when the app's schema does`, async ({
    project,
  }) => {
    for (const value of [...CANDIDATES[field], null]) {
      const allowed = await canEdit(project, { [field]: value });
      expect.soft(allowed, JSON.stringify(value)).toBe(schema.safeParse(value).success);
    }
  });
}

test("reading the rules' provinces, beside the app's, finds the same 34", async () => {
  const inRules = (await readRules()).match(/AF-[A-Z]+/g);

  expect(inRules).toHaveLength(34);
  expect(inRules).toEqual(PROVINCE_CODES.toSorted());
});

test('editing all fields at once, as the owner, leaves a profile that the app can read', async ({
  project,
}) => {
  const edit = {
    displayName: 'گل‌مکی',
    age: 9,
    provinceCode: 'AF-KAB',
    uiLanguage: 'ps',
    audioMuted: true,
  };

  expect(await canEdit(project, edit)).toBe(true);
  const stored = await getDoc(doc(project.owner, PROFILE));
  expect(profileDocumentSchema.parse(stored.data())).toMatchObject(edit);
});

test("writing a role, a paid flag or a server's field, as the owner, is refused", async ({
  project,
}) => {
  for (const [field, value] of Object.entries({
    role: 'admin',
    paid: true,
    phone: '+93799999999',
    id: 'stranger',
    authSubject: 'stranger',
    isGuest: true,
    createdAt: serverTimestamp(),
    progressSyncedAt: serverTimestamp(),
    formatVersion: 2,
    updatedAt: new Date('2100-01-01'),
  })) {
    expect.soft(await canEdit(project, { age: 31, [field]: value }), field).toBe(false);
  }
});

test('removing any field, as the owner, is refused', async ({ project }) => {
  for (const field of Object.keys(DOCUMENTS[PROFILE])) {
    expect.soft(await canEdit(project, { [field]: deleteField() }), field).toBe(false);
  }
});

test('reading the profile, after its deletion, says it is gone, and no edit restores it', async ({
  project,
}) => {
  await project.admin.doc(PROFILE).delete();

  expect(await canEdit(project, { age: 31 })).toBe(false);
  expect((await getDoc(doc(project.owner, PROFILE))).exists()).toBe(false);
});
