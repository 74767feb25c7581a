import { expect, test } from '@playwright/test';

import { COURSE_TITLES } from '@/domain/courseTitles';

import { createEditor } from './editor';
import { seedCatalog } from '../../dev/stack/seedCatalog';
import { readCollection } from '../../scripts/content/storedCatalog';

test('content:init in an empty project creates three published courses with no fault', async () => {
  const { db, run } = createEditor();

  expect((await run('init')).exitCode).toBe(0);

  expect(await readCollection(db, 'courses')).toMatchObject([
    { id: 'dari', slug: 'dari', titles: COURSE_TITLES.dari, published: true },
    { id: 'math', slug: 'math', titles: COURSE_TITLES.math, published: true },
    { id: 'quran', slug: 'quran', titles: COURSE_TITLES.quran, published: true },
  ]);
  expect((await run('check')).stdout).toEqual(['Documents: 3. Faults: 0.']);
});

test("content:init beside an editor's unfinished courses adds only the missing one", async () => {
  const { db, run } = createEditor();
  const courses = [
    { id: 'dari', published: false },
    { id: 'numbers', slug: ' Math ' },
  ];
  await seedCatalog(db, { courses });

  const { stdout } = await run('init');

  expect(stdout).toEqual(['Kept courses/dari', 'Kept courses/numbers', 'Created courses/quran']);
  expect(await readCollection(db, 'courses')).toEqual([
    ...courses,
    expect.objectContaining({ id: 'quran' }),
  ]);
});

test('content:init with --project leaves the project in the settings alone', async () => {
  const [usual, named] = [createEditor(), createEditor()];

  await usual.run('init', `--project=${named.projectId}`);

  expect(await readCollection(named.db, 'courses')).toHaveLength(3);
  expect(await readCollection(usual.db, 'courses')).toHaveLength(0);
});

test('content:init with no project names the flag and the setting', async () => {
  const { exitCode, stderr } = await createEditor().run('init', '--project=');

  expect(stderr).toContain('Pass --project, or set EXPO_PUBLIC_FIREBASE_PROJECT_ID in .env.');
  expect(exitCode).toBe(1);
});
