import { expect, test } from '@playwright/test';

import { createEditor } from './editor';
import { FILE_BYTES, startMediaHost } from './mediaHost';
import { sampleCatalog } from '../../dev/samples/catalog';
import { seedCatalog, type CatalogDocuments } from '../../dev/stack/seedCatalog';

const titles = { fa: 'الف', ps: 'الف', en: 'Alef' };
const course = { id: 'c1', slug: 'dari', titles, order: 1, published: true };
const unit = { id: 'u1', courseId: 'c1', order: 1, titles };
const draft = {
  id: 'l1',
  unitId: 'u1',
  order: 1,
  titles,
  videoPath: 'alef.mp4',
  videoBytes: FILE_BYTES,
  durationSec: 30,
  published: false,
};
const resource = {
  id: 'r1',
  lessonId: 'l1',
  kind: 'pdf',
  titles,
  path: 'alef.pdf',
  bytes: FILE_BYTES,
};
const game = { id: 'g1', lessonId: 'l1', kind: 'match_image', order: 1 };
const water = { id: 'a', imagePath: 'water.png' };
const item = {
  id: 'i1',
  gameId: 'g1',
  promptText: 'آب',
  options: [water, { id: 'b', imagePath: 'bread.png' }],
  correctOptionId: 'a',
};

/** Checks a sound catalog of one draft lesson, with some of its collections replaced. */
const checkWith = async (changes: CatalogDocuments) => {
  const { db, run } = createEditor();
  const { url, traffic } = await startMediaHost();
  await seedCatalog(db, {
    courses: [course],
    units: [unit],
    lessons: [draft],
    resources: [resource],
    games: [game],
    gameItems: [item],
    ...changes,
  });
  const { exitCode, stdout, stderr } = await run('check', `--media=${url}`);
  const faults = stdout.filter(line => !line.startsWith('Documents: '));
  return { exitCode, faults, stderr, traffic };
};

test('content:check on the sample catalog finds no fault', async () => {
  const { db, run } = createEditor();
  await seedCatalog(db, sampleCatalog);

  const { exitCode, stdout } = await run('check');

  expect(stdout).toEqual([`Documents: ${Object.values(sampleCatalog).flat().length}. Faults: 0.`]);
  expect(exitCode).toBe(0);
});

test('content:check on slips that the app forgives finds no fault', async () => {
  const result = await checkWith({
    units: [{ ...unit, order: '3', theme: ' Night ' }],
    lessons: [{ ...draft, videoBytes: String(FILE_BYTES) }],
  });

  expect(result).toMatchObject({ exitCode: 0, faults: [] });
});

test('content:check on a document with several faults names each, and no child', async () => {
  const { exitCode, faults } = await checkWith({
    lessons: [{ ...draft, titles: { fa: 'الف', en: ' ' }, published: 'true', videoBytes: 7 }],
  });

  expect(faults).toEqual([
    'lessons/l1 titles.ps: is missing',
    'lessons/l1 titles.en: is missing',
    'lessons/l1 published: Expected boolean, received string',
    'lessons/l1 videoBytes: is 7, but alef.mp4 has 100 bytes',
  ]);
  expect(exitCode).toBe(1);
});

test('content:check on orphans names them, also when a stray space is the cause', async () => {
  const { faults } = await checkWith({
    units: [{ ...unit, courseId: 'c9' }],
    games: [{ ...game, lessonId: 'l1 ' }],
  });

  expect(faults).toEqual([
    'units/u1 courseId: "c9" is not an id in courses',
    'games/g1 lessonId: "l1 " is not an id in lessons',
  ]);
});

test('content:check on repeats names a slug, and an order only under one parent', async () => {
  const { faults } = await checkWith({
    courses: [course, { ...course, id: 'c2', slug: 'Dari', order: 2 }],
    units: [unit, { ...unit, id: 'u2', order: 2 }],
    lessons: [draft, { ...draft, id: 'l2', order: '1' }, { ...draft, id: 'l3', unitId: 'u2' }],
  });

  expect(faults).toEqual([
    'courses/c2 slug: is the same as in courses/c1',
    'lessons/l2 order: is the same as in lessons/l1',
  ]);
});

test('content:check on games that cannot be played names the cause', async () => {
  const { faults } = await checkWith({
    games: [game, { ...game, id: 'g2', order: 2 }],
    gameItems: [
      { ...item, correctOptionId: 'z' },
      { ...item, id: 'i2', options: [water, { id: 'b', text: 'نان' }] },
    ],
  });

  expect(faults).toEqual([
    'games/g2 id: no item has it as gameId',
    'gameItems/i1 correctOptionId: is not one of the options',
    'gameItems/i2 options: every option of a match_image game needs imagePath',
  ]);
});

test('content:check on faulty files names each field that uses one', async () => {
  const { faults } = await checkWith({
    courses: [{ ...course, houseImageUrl: 'house.png' }],
    lessons: [{ ...draft, videoPath: 'missing/alef.mp4' }],
    resources: [{ ...resource, bytes: 0 }],
    gameItems: [
      {
        ...item,
        promptAudioPath: 'private/water.m4a',
        options: [water, { id: 'b', imagePath: 'missing/bread.png' }],
      },
    ],
  });

  expect(faults).toEqual([
    'courses/c1 houseImageUrl: must be a whole https:// address',
    'lessons/l1 videoPath: missing/alef.mp4 does not exist',
    'resources/r1 bytes: is 0, but alef.pdf has 100 bytes',
    'gameItems/i1 promptAudioPath: The media host answered 403 for private/water.m4a',
    'gameItems/i1 options.1.imagePath: missing/bread.png does not exist',
  ]);
});

test('content:check with a host that hangs up blames the host and keeps other faults', async () => {
  const { exitCode, faults, stderr } = await checkWith({
    lessons: [{ ...draft, videoPath: 'cut/alef.mp4', unitId: 'u9' }],
  });

  expect(faults).toEqual(['lessons/l1 unitId: "u9" is not an id in units']);
  expect(stderr).toContainEqual(expect.stringContaining('The media host did not answer'));
  expect(exitCode).toBe(1);
});

test('content:check on many items asks once for each file, at most eight at a time', async () => {
  const gameItems = Array.from({ length: 60 }, (_, index) => ({
    ...item,
    id: `i${index}`,
    promptAudioPath: `${index}.m4a`,
  }));
  const sharedFiles = [draft.videoPath, resource.path, ...item.options];

  const { traffic } = await checkWith({ gameItems });

  expect(traffic.requests).toBe(gameItems.length + sharedFiles.length);
  expect(traffic.mostOpen).toBeGreaterThan(1);
  expect(traffic.mostOpen).toBeLessThanOrEqual(8);
});

test('content:check on a lesson with more games than the app plays names the lesson', async () => {
  const games = Array.from({ length: 21 }, (_, order) => ({ ...game, id: `g${order}`, order }));
  const gameItems = games.map(({ id }) => ({ ...item, id, gameId: id }));

  const { faults } = await checkWith({ games, gameItems });

  expect(faults).toEqual([
    'lessons/l1 id: 21 games have it as lessonId, but the app plays only 20',
  ]);
});
