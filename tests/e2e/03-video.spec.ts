import { expect } from '@playwright/test';

import { completedUpTo, lessonOf, watched } from './support/samples';
import { test } from './support/test';

/** Opens the three-minute lesson, watched so far. */
const openLongLesson = async (openApp, seconds, { profile, ...options } = {}) => {
  const records = [...completedUpTo(2), watched('dari-3', seconds)];
  const phone = await openApp({ guest: { profile, records }, ...options });
  await phone.tap('house-dari', 'lesson-dari-3');
  return phone;
};

test('dragging or jumping to the end of a new video leaves the games shut', async ({ openApp }) => {
  const phone = await openApp({ guest: {} });
  await phone.openLesson('dari-1');
  await phone.dragSeekBar(0.05, 0.99);
  await phone.see('seek-bar').press('ArrowRight');
  expect(await phone.position()).toBe(0);

  await phone.video().evaluate(video => (video.currentTime = 27));
  await expect.poll(phone.position).toBe(0);

  await phone.play(1);
  await expect.poll(phone.position).toBeGreaterThan(0.5);
  await phone.video().evaluate(video => (video.currentTime = video.duration));
  await expect.poll(phone.position).toBeLessThan(10);
  await expect(phone.see('play-games')).toBeDisabled();
});

for (const durationSec of [600, 0, 5]) {
  test(`a 28-second video listed at ${durationSec} opens its games at 90% of 28`, async ({
    openApp,
    catalog,
  }) => {
    await catalog.edit({ 'lessons/dari-1': { durationSec } });
    const phone = await openApp({ catalog, guest: { records: [watched('dari-1', 17)] } });
    await phone.openLesson('dari-1');
    await phone.watchTo(23);
    await expect(phone.see('play-games')).toBeDisabled();
    await phone.watchTo(25.3);
    await expect(phone.see('play-games')).toBeEnabled();
  });
}

test('a video paused at 2:15 resumes there after going back, a language switch and a restart', async ({
  openApp,
}) => {
  const phone = await openLongLesson(openApp, 133);
  await phone.watchTo(135);
  await phone.tap('back', 'lesson-dari-3');
  await expect(phone.see('clock')).toHaveText('2:15 / 3:00');

  await phone.tap('back', 'back', 'change-language', 'language-ps');
  await phone.restart();
  await phone.tap('house-dari', 'lesson-dari-3');
  await expect(phone.see('clock')).toHaveText('۲:۱۵ / ۳:۰۰');
  expect(await phone.position()).toBe(135);
});

test('a playing video is saved every 5 seconds, in the background and on going back', async ({
  openApp,
}) => {
  const phone = await openLongLesson(openApp, 20);
  const saved = async () => (await phone.record('dari-3')).videoPositionSec;
  await phone.play(1);
  await expect.poll(saved).toBe(25);

  await expect(phone.see('clock')).toContainText(/0:2[6-9]/);
  await phone.setInBackground(true);
  await expect(phone.video()).toHaveJSProperty('paused', true);
  const pausedAt = await saved();
  expect(pausedAt).toBeGreaterThan(25);

  await phone.setInBackground(false);
  await phone.play(1);
  await expect.poll(phone.position).toBeGreaterThan(pausedAt + 1.5);
  await phone.tap('back');
  await expect.poll(saved).toBeGreaterThan(pausedAt);
});

test('leaving a lesson saved at 2:15 before it has loaded keeps 2:15', async ({ openApp }) => {
  const prepare = page => page.route('**/*.mp4', () => {});
  const phone = await openLongLesson(openApp, 135, { prepare });
  await phone.tap('play-pause', 'play-pause', 'back');
  await phone.expectLesson('dari-3', 'available');
  expect(await phone.record('dari-3')).toMatchObject({ videoPositionSec: 135 });
});

test('a 3:00 video saved at 2:52 starts at 0 with its games open', async ({ openApp }) => {
  const phone = await openLongLesson(openApp, 172);
  await expect(phone.see('clock')).toHaveText('0:00 / 3:00');
  await expect(phone.see('play-games')).toBeEnabled();
});

test('in Pashto, dragging left goes back, and dragging right stops at what was watched', async ({
  openApp,
}) => {
  const phone = await openLongLesson(openApp, 90, { profile: { uiLanguage: 'ps' } });
  await phone.expectLoaded();
  await phone.dragSeekBar(0.5, 0.2);
  await expect.poll(phone.position).toBeLessThan(45);
  await phone.dragSeekBar(0.2, 0.95);
  await expect.poll(phone.position).toBe(90);
});

for (const fault of ['stall', 'cut']) {
  test(`a stream that meets a ${fault} says so within 15 seconds, and retries from the same second`, async ({
    openApp,
    media,
  }) => {
    media.fail(lessonOf('dari-3').videoPath, fault);
    const phone = await openLongLesson(openApp, 20, { media });
    await phone.play(12);
    await phone.video().evaluate(video => {
      video.addEventListener('timeupdate', () => (window.movedAt = performance.now()));
    });
    await phone.see('retry').waitFor({ timeout: 60_000 });
    expect(await phone.page.evaluate(() => performance.now() - window.movedAt)).toBeLessThan(
      15_000
    );

    const { videoPositionSec } = await phone.record('dari-3');
    expect(videoPositionSec).toBeGreaterThan(20);
    media.mend();
    await phone.tap('retry');
    await expect.poll(phone.position).toBeGreaterThan(videoPositionSec + 1);
    expect(await phone.position()).toBeLessThan(videoPositionSec + 8);
  });
}

test("full screen keeps the app's own controls, and the video plays on", async ({ openApp }) => {
  const phone = await openLongLesson(openApp, 30, { viewport: { width: 900, height: 600 } });
  await phone.play(1);
  await phone.tap('full-screen');
  await expect(phone.see('play-games')).toBeHidden();
  await expect.poll(async () => (await phone.video().boundingBox()).width).toBe(900);
  await expect(phone.see('play-pause')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => phone.page.evaluate(() => document.fullscreenElement?.tagName))
    .toBe('HTML');
  await expect(phone.video()).toHaveJSProperty('controls', false);

  await phone.page.evaluate(() => document.exitFullscreen());
  await expect(phone.see('play-games')).toBeVisible();
  await expect(phone.video()).toHaveJSProperty('paused', false);
});

test('the screen is kept awake while the video plays, and only then', async ({ openApp }) => {
  const countWakeLocks = () => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLocks++;
      return { release: () => window.wakeLocks-- };
    };
  };
  const phone = await openLongLesson(openApp, 30, {
    prepare: page => page.addInitScript(countWakeLocks),
  });
  const wakeLocks = () => phone.page.evaluate(() => window.wakeLocks);
  await phone.play(1);
  await expect.poll(phone.position).toBeGreaterThan(30.2);
  await expect.poll(wakeLocks).toBe(1);
  await phone.tap('play-pause');
  await expect.poll(wakeLocks).toBe(0);
});

test('a play command from outside does not run the video beneath a game', async ({ openApp }) => {
  const phone = await openLongLesson(openApp, 165);
  await phone.expectLoaded();
  await phone.tap('play-games');
  await phone.currentItem();
  await phone.video().evaluate(video => video.play().catch(() => {}));
  await expect(phone.video()).toHaveJSProperty('paused', true);
});
