import { expect } from '@playwright/test';

import { SERVER } from './support/accounts';
import { completedUpTo, itemsOf, lessonOf, watched } from './support/samples';
import { test } from './support/test';
import { sampleCatalog } from '../../dev/samples/catalog';
import { privateProjectId } from '../../dev/stack/privateProject';

const forEach = (collection, documents, fields) =>
  Object.fromEntries(documents.map(({ id }) => [`${collection}/${id}`, fields]));

test('a course with no published lesson says "coming soon", until one is published', async ({
  openApp,
  catalog,
}) => {
  const lessons = sampleCatalog.lessons.filter(lesson => lesson.id.startsWith('math'));
  await catalog.edit(forEach('lessons', lessons, { published: false }));
  const phone = await openApp({ catalog, guest: {} });
  await phone.tap('house-math');
  await expect(phone.see('empty-state')).toHaveText('Lessons coming soon');
  await expect(phone.see('empty-state').locator('svg')).toBeVisible();

  await catalog.edit({ 'lessons/math-1': { published: true } });
  await phone.setInBackground(true);
  await phone.setInBackground(false);
  await phone.expectLesson('math-1', 'available');
});

test('a new deployment draws three houses, and a device that never reached it asks to connect', async ({
  openApp,
}) => {
  const catalog = { projectId: privateProjectId() };
  const phone = await openApp({
    catalog,
    guest: {},
    prepare: page => page.route(SERVER, route => route.abort()),
  });
  await expect(phone.text('Connect once to get lessons')).toBeVisible();
  await expect(phone.see(/^house-/)).toHaveCount(3);

  await phone.page.unroute(SERVER);
  await phone.tap('retry');
  await expect(phone.text('Lessons coming soon')).toBeVisible();
});

test('a lesson inserted before five completed ones is available, and they stay completed', async ({
  openApp,
  catalog,
}) => {
  const phone = await openApp({
    catalog,
    guest: { records: completedUpTo(5) },
    viewport: { width: 360, height: 2600 },
  });
  await expect(phone.see('continue')).toContainText('Lesson 6');
  await catalog.add({ lessons: [{ ...lessonOf('dari-1'), id: 'inserted', order: ' 0 ' }] });

  await phone.tap('house-dari');
  await phone.expectLesson('inserted', 'available');
  for (const { lessonId } of completedUpTo(5)) await phone.expectLesson(lessonId, 'completed');
  await phone.expectLesson('dari-6', 'available');
});

test('unpublished and malformed lessons leave the path, open the next, and keep their scores', async ({
  openApp,
  catalog,
}) => {
  await catalog.edit({
    'units/dari-unit-1': { theme: 'day' },
    'lessons/dari-1': { titles: 'Alef' },
    'lessons/dari-2': { published: false },
  });
  const phone = await openApp({
    catalog,
    guest: { records: [...completedUpTo(1), watched('dari-2', 5)] },
  });
  await expect(phone.see('continue')).toContainText('Lesson 1: The letter Te');
  await expect(phone.see('total-score')).toHaveText('100');
  await phone.tap('house-dari');
  await phone.expectLesson('dari-3', 'available');
  await phone.expectLesson('dari-4', 'locked');
});

test('a game with no valid item is skipped, and its lesson completes with the video', async ({
  openApp,
  catalog,
}) => {
  await catalog.edit(forEach('gameItems', itemsOf('quran-1-game-1'), { correctOptionId: 'none' }));
  const phone = await openApp({ catalog, guest: {} });
  await phone.openLesson('quran-1');
  await expect(phone.see('play-games')).toHaveAccessibleName('Finish lesson');
  await phone.watchToGate();
  await phone.tap('back');
  await phone.expectLesson('quran-1', 'completed');
  await phone.expectLesson('quran-2', 'available');
});

test('games that have not loaded are not "no games"', async ({ openApp }) => {
  const phone = await openApp({ guest: { records: [watched('dari-1')] } });
  await expect(phone.see('continue')).toBeVisible();
  await phone.page.route(SERVER, route => route.abort());
  await phone.tap('continue');
  await expect(phone.text('The games did not load.')).toBeVisible();
  expect(await phone.record('dari-1')).toMatchObject({ state: 'video_done' });

  await phone.page.unroute(SERVER);
  await phone.tap('retry');
  await expect(phone.see('play-games')).toBeEnabled();
});

test('a video replaced by a longer one stays done, and one replaced by a shorter starts again', async ({
  openApp,
  catalog,
}) => {
  await catalog.edit({
    'lessons/dari-1': { videoPath: lessonOf('dari-3').videoPath },
    'lessons/dari-3': { videoPath: lessonOf('dari-1').videoPath },
  });
  const records = [watched('dari-1'), watched('dari-3', 100)];
  const phone = await openApp({ catalog, guest: { records } });
  await phone.openLesson('dari-3');
  await expect(phone.see('clock')).toHaveText('0:00 / 0:28');

  await phone.tap('back', 'lesson-dari-1');
  await expect(phone.see('clock')).toHaveText('0:28 / 3:00');
  await expect(phone.see('play-games')).toBeEnabled();
});

test('an unchanged catalog costs one read, and a fetch that fails midway keeps the stored one', async ({
  openApp,
  catalog,
}) => {
  const phone = await openApp({ catalog, guest: {} });
  await expect(phone.see('continue')).toBeVisible();
  const stored = await phone.stored('catalog');
  const reads = [];
  phone.page.on('request', request => SERVER.test(request.url()) && reads.push(request.postData()));

  await phone.page.reload({ waitUntil: 'networkidle' });
  await expect.poll(() => reads).toEqual([expect.stringContaining('catalog/revision')]);

  await catalog.edit({ 'lessons/dari-1': { published: false } });
  await phone.page.route(SERVER, route =>
    route.request().postData().includes('"units"') ? route.abort() : route.continue()
  );
  await phone.page.reload({ waitUntil: 'networkidle' });
  await expect.poll(() => reads.length).toBeGreaterThan(2);
  await expect(phone.see('continue')).toContainText('The letter Alef');
  expect(await phone.stored('catalog')).toEqual(stored);
});

test("an editor's house picture replaces the drawing", async ({ openApp, catalog, media }) => {
  const [{ options }] = itemsOf('dari-1-game-1');
  await catalog.edit({
    'courses/dari': { houseImageUrl: `${media.baseUrl}/${options[0].imagePath}` },
    'courses/math': { houseImageUrl: `${media.baseUrl}/none.webp` },
  });
  const phone = await openApp({ catalog, guest: {} });
  await expect(phone.see('house-dari').locator('img')).toHaveCount(1);
  await expect(phone.see('house-dari').locator('svg')).toHaveCount(0);
  await expect(phone.see('house-math').locator('svg')).toHaveCount(1);
});
