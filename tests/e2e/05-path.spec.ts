import { expect } from '@playwright/test';

import { completed, completedUpTo, lessonOf, watched } from './support/samples';
import { test } from './support/test';

const noteAnimations = () => {
  window.animated = [];
  document.addEventListener('animationstart', ({ target }) =>
    window.animated.push(target.closest('[data-testid]')?.dataset.testid)
  );
};
const prepare = page => page.addInitScript(noteAnimations);
const animatedOn = phone => () => phone.page.evaluate(() => window.animated);

test('the main button alone leads through a whole course to 100% and its celebration', async ({
  openApp,
}) => {
  test.slow();
  const phone = await openApp({ guest: {} });
  await phone.openLesson('quran-1');
  for (let number = 1; number <= 7; number++) {
    await expect(phone.text(`Holy Quran · Lesson ${number}`)).toBeVisible();
    await phone.watchToGate();
    await phone.tap('play-games');
    await phone.playGame();
    await expect(phone.text('You finished the course!')).toHaveCount(number === 7 ? 1 : 0);
    await phone.tap('go-on');
  }

  await expect(phone.see('house-quran')).toHaveAccessibleName('Holy Quran, 100%');
  await expect(phone.see('continue')).toContainText('Dari · Lesson 1');
  await phone.tap('total-score');
  await expect(phone.see('score')).toHaveText('700');
  await expect(phone.see('progress-quran')).toContainText('Lessons done: 7 of 7');
  await expect(phone.see('progress-dari')).toContainText('Score 0');
  await expect(phone.see('last-active')).toContainText(String(new Date().getFullYear()));
});

test('a locked node shakes; once it is earned, stars arrive and its lock opens', async ({
  openApp,
}) => {
  const phone = await openApp({ prepare, guest: { records: [watched('quran-1')] } });
  const timesAnimated = testId => async () =>
    (await animatedOn(phone)()).filter(each => each === testId).length;
  await phone.tap('house-quran', 'lesson-quran-2');
  await expect.poll(timesAnimated('lesson-quran-2')).toBe(1);

  await phone.tap('lesson-quran-1', 'play-games');
  await phone.playGame();
  await expect.poll(timesAnimated('stars')).toBe(3);

  await phone.tap('back-to-path');
  await expect.poll(phone.heard).toContainEqual(expect.stringContaining('/unlock.'));
  // The shake, the halo, and the lock shut and then open.
  await expect.poll(timesAnimated('lesson-quran-2')).toBe(4);
});

test('with reduced motion, nothing on the path or in a game moves', async ({ openApp }) => {
  const phone = await openApp({
    prepare,
    reducedMotion: 'reduce',
    guest: { records: [watched('quran-1')] },
  });
  await phone.tap('house-quran', 'lesson-quran-2', 'lesson-quran-1', 'play-games');
  await phone.playGame({ wrong: 1 });
  await phone.tap('back-to-path');
  await expect.poll(phone.heard).toContainEqual(expect.stringContaining('/unlock.'));
  expect(
    (await animatedOn(phone)()).filter(testId => /^(lesson|option|stars|trail)/.test(testId))
  ).toEqual([]);
});

test("the path opens at the current lesson, and the browser's Back button returns to it", async ({
  openApp,
}) => {
  const phone = await openApp({ guest: { records: completedUpTo(10) } });
  await phone.tap('house-dari');
  await expect(phone.see('lesson-dari-11')).toBeInViewport({ ratio: 1 });

  await phone.tap('lesson-dari-11');
  await phone.expectLoaded();
  await phone.page.goBack();
  await expect(phone.see('lesson-dari-11')).toBeInViewport({ ratio: 1 });
  await expect(phone.page).toHaveURL('/');
});

test('a path of 1,000 lessons mounts only the nodes near the screen', async ({
  openApp,
  catalog,
}) => {
  const lessons = Array.from({ length: 988 }, (_, index) => ({
    ...lessonOf('dari-12'),
    id: `dari-${index + 13}`,
    order: index + 13,
  }));
  await catalog.add({ lessons });
  const latest = { ...completed('dari-12'), lessonId: 'dari-700' };
  const phone = await openApp({ catalog, guest: { records: [latest] } });
  await expect(phone.see('continue')).toContainText('Lesson 701', { timeout: 30_000 });

  await phone.tap('house-dari');
  await expect(phone.see('lesson-dari-701')).toBeInViewport({ ratio: 1 });
  expect(await phone.page.getByTestId(/^lesson-/).count()).toBeLessThan(25);

  await phone.tap('lesson-dari-701');
  await phone.expectLoaded();
  expect(await phone.page.getByTestId(/^lesson-/).count()).toBeLessThan(25);
});

test("after Continue and a finished lesson, the browser's Back button goes one screen at a time", async ({
  openApp,
}) => {
  const phone = await openApp({ guest: { records: [watched('math-4')] } });
  await phone.tap('continue', 'play-games');
  await phone.playGame();
  await phone.tap('back-to-path', 'lesson-math-5');
  await phone.expectLoaded();
  await phone.page.goBack();
  await phone.expectLesson('math-5', 'available');
  await phone.page.goBack();
  await expect(phone.see('house-math')).toBeVisible();
});
