import { expect } from '@playwright/test';

import { completed, itemsOf, lessonOf, watched } from './support/samples';
import { test } from './support/test';

const openGames = async (
  openApp,
  lessonId,
  { profile, record = watched(lessonId), ...options } = {}
) => {
  const phone = await openApp({ guest: { profile, records: [record] }, ...options });
  await phone.openLesson(lessonId);
  return phone;
};

const timesHeard = (phone, name) => async () =>
  (await phone.heard()).filter(src => src.includes(name)).length;

/** The left edge of the first place where each sign is drawn. */
const placesOf = (locator, signs) =>
  locator.evaluate(
    ({ firstChild: text }, wanted) =>
      wanted.map(sign => {
        const range = document.createRange();
        range.setStart(text, text.data.indexOf(sign));
        range.setEnd(text, text.data.indexOf(sign) + 1);
        return range.getBoundingClientRect().left;
      }),
    signs
  );

test('a wrong answer shows the right one, says the word again, and takes no second answer', async ({
  openApp,
}) => {
  const noteBuzzes = () =>
    (navigator.vibrate = pattern => (window.buzzes ??= []).push(String(pattern)));
  const phone = await openGames(openApp, 'dari-1', {
    prepare: page => page.addInitScript(noteBuzzes),
  });
  const [first] = itemsOf('dari-1-game-1');
  await phone.tap('play-games');
  await expect.poll(timesHeard(phone, first.promptAudioPath)).toBe(1);

  await phone.answer(false);
  const right = phone.see(`option-${first.correctOptionId}`);
  await expect(right).toHaveAccessibleName(/right answer/);
  await expect(right).toBeDisabled();
  await expect.poll(timesHeard(phone, '/wrong.')).toBe(1);
  await expect.poll(timesHeard(phone, first.promptAudioPath)).toBe(2);

  await phone.tap('next');
  await phone.answer(true);
  await expect.poll(timesHeard(phone, '/right.')).toBe(1);
  expect(new Set(await phone.page.evaluate(() => window.buzzes)).size).toBe(2);
});

test('mute silences the effects but not the prompt', async ({ openApp }) => {
  const phone = await openGames(openApp, 'dari-1', { profile: { audioMuted: true } });
  await phone.tap('play-games');
  const { promptAudioPath } = await phone.currentItem();
  await expect.poll(timesHeard(phone, promptAudioPath)).toBe(1);
  await phone.answer(false);
  await expect.poll(timesHeard(phone, promptAudioPath)).toBe(2);
  expect(await phone.heard()).toHaveLength(2);
});

test('replaying a 100 for 40 shows 40, and the lesson stays completed at 100', async ({
  openApp,
}) => {
  const phone = await openGames(openApp, 'dari-1', { record: completed('dari-1') });
  await phone.tap('play-games');
  await phone.playGame({ wrong: 6 });
  await expect(phone.see('score')).toHaveText('40');
  await expect(phone.see('go-on')).toHaveAccessibleName('Try again');

  await phone.tap('back-to-path');
  await phone.expectLesson('dari-1', 'completed, 3 of 3 stars');
  expect(await phone.record('dari-1')).toMatchObject({ bestScore: 100, attempts: 2 });
});

test('practice repeats a missed item until it is right, and changes no score', async ({
  openApp,
}) => {
  const phone = await openGames(openApp, 'quran-1');
  await phone.tap('play-games');
  await phone.playGame({ wrong: 2 });
  const before = await phone.record('quran-1');

  await phone.tap('practise');
  const shown = [];
  for (const isRight of [false, true, true]) {
    shown.push(await phone.answer(isRight));
    await phone.tap('next');
  }

  const [first, second] = itemsOf('quran-1-game-1');
  expect(shown).toEqual([first, second, first]);
  await expect(phone.see('score')).toHaveText('67');
  expect(await phone.record('quran-1')).toEqual(before);
});

test('a lesson of two games shows which is passed, goes on from the other, and scores their mean', async ({
  openApp,
}) => {
  const phone = await openGames(openApp, 'math-1');
  await phone.tap('play-games');
  await phone.playGame();
  await expect(phone.see('go-on')).toHaveAccessibleName('Next game');
  await phone.tap('back-to-path');
  await phone.expectLesson('math-2', 'locked');

  await phone.tap('lesson-math-1');
  await expect(phone.see('game-math-1-game-1')).toContainText('Passed with 100');
  await expect(phone.see('game-math-1-game-2')).toContainText('Not passed yet');
  await phone.tap('play-games');
  expect(await phone.currentItem()).toMatchObject({ gameId: 'math-1-game-2' });
  await phone.playGame({ wrong: 2 });

  await expect(phone.see('score')).toHaveText('60');
  await phone.tap('back-to-path');
  await phone.expectLesson('math-1', 'completed, 2 of 3 stars');
});

test("leaving mid-game asks first, by the app's button or the browser's, and records nothing", async ({
  openApp,
}) => {
  const phone = await openGames(openApp, 'dari-1');
  await phone.tap('play-games');
  await phone.answer(true);
  await phone.tap('next', 'back', 'cancel');
  await expect(phone.see('turn-count')).toHaveText('2 of 10');

  await phone.page.goBack();
  await phone.tap('confirm');
  await expect(phone.see('play-games')).toBeVisible();
  expect(await phone.record('dari-1')).toMatchObject({ attempts: 0, games: [] });
});

test('options are shuffled anew on each attempt', async ({ openApp }) => {
  const phone = await openGames(openApp, 'dari-1');
  const orders = new Set();
  // Eight equal shuffles of four options come once in five billion runs.
  for (let attempt = 0; attempt < 8 && orders.size < 2; attempt++) {
    await phone.tap('play-games');
    await phone.currentItem();
    orders.add(
      await phone
        .see(/^option-/)
        .evaluateAll(tiles => tiles.map(tile => tile.dataset.testid).join())
    );
    await phone.tap('back', 'confirm');
  }
  expect(orders.size).toBe(2);
});

test('a sum runs left to right in Dari, and a Dari word right to left in English', async ({
  openApp,
}) => {
  const dari = await openGames(openApp, 'math-7', { profile: { uiLanguage: 'fa-AF' } });
  await dari.tap('play-games');
  const sum = await placesOf(dari.text('۷ − ۳ = ؟'), [...'۷−۳=؟']);
  expect(sum).toEqual(sum.toSorted((a, b) => a - b));

  const english = await openGames(openApp, 'dari-1');
  await english.tap('play-games');
  const [alef, be] = await placesOf(english.text('آب'), [...'آب']);
  expect(alef).toBeGreaterThan(be);
});

test('listen-and-choose hides its text, but an item with no audio shows it, in silence', async ({
  openApp,
  catalog,
}) => {
  const [first, second] = itemsOf('quran-1-game-1');
  await catalog.edit({ [`gameItems/${second.id}`]: { promptAudioPath: '' } });
  const phone = await openGames(openApp, 'quran-1', { catalog, profile: { audioMuted: true } });
  await phone.tap('play-games');
  await expect.poll(timesHeard(phone, first.promptAudioPath)).toBe(1);
  await expect(phone.see('prompt')).not.toContainText(first.promptText);

  await phone.answer(true);
  await phone.tap('next');
  await expect(phone.see('prompt')).toHaveText(second.promptText);
  expect(await phone.hearing()).toEqual([]);
  expect(await phone.heard()).toHaveLength(1);
});

test("the next item's picture and sound are fetched while the first is still showing", async ({
  openApp,
  media,
}) => {
  const phone = await openGames(openApp, 'dari-1', { media });
  const [, second] = itemsOf('dari-1-game-1');
  await phone.tap('play-games');
  const needed = [second.promptAudioPath, ...second.options.map(option => option.imagePath)];
  await expect.poll(() => media.requests).toEqual(expect.arrayContaining(needed));
  await expect(phone.see('turn-count')).toHaveText('1 of 10');
});

test('a sound that fails offers Retry and costs nothing; one that does not exist is skipped', async ({
  openApp,
  media,
}) => {
  const [first, , third] = itemsOf('quran-1-game-1');
  media.fail(first.promptAudioPath, 'refuse');
  const phone = await openGames(openApp, 'quran-1', { media });
  await phone.tap('play-games');
  await expect(phone.text('The picture or sound did not load')).toBeVisible();

  media.mend();
  media.fail(third.promptAudioPath, 'missing');
  await phone.tap('retry');
  await phone.playGame();
  await expect(phone.text('5 of 5 correct')).toBeVisible();
});

test('a game none of whose files exist does not hold the lesson up', async ({ openApp, media }) => {
  for (const item of itemsOf('dari-1-game-1')) media.fail(item.options[0].imagePath, 'missing');
  const phone = await openGames(openApp, 'dari-1', { media });
  await phone.tap('play-games');
  await expect(phone.text('This game is not ready yet')).toBeVisible();
  await phone.tap('next');
  await expect(phone.text('Lesson 2 is open')).toBeVisible();
});

test('a host that has lost every file gets Retry, not a game of skipped items', async ({
  openApp,
  media,
}) => {
  const phone = await openGames(openApp, 'quran-1', { media });
  media.fail(lessonOf('quran-1').videoPath, 'missing');
  for (const item of itemsOf('quran-1-game-1')) media.fail(item.promptAudioPath, 'missing');
  await phone.tap('play-games');
  await expect(phone.see('retry')).toBeVisible();
  await expect(phone.see('turn-count')).toHaveText('1 of 6');
});

test('a double tap on the last Next does not land on Results', async ({ openApp }) => {
  const phone = await openGames(openApp, 'math-4', { prepare: page => page.clock.install() });
  await phone.tap('play-games');
  for (let turn = 1; turn <= 4; turn++) {
    await phone.answer(true);
    if (turn < 4) await phone.tap('next');
  }
  const { x, y, width, height } = await phone.see('next').boundingBox();
  await phone.page.clock.pauseAt(Date.now() + 5000);
  for (let taps = 0; taps < 2; taps++) {
    await phone.page.mouse.click(x + width / 2, y + height / 2);
    await expect(phone.see('score')).toBeVisible();
    await phone.page.clock.runFor(250);
  }
  await expect(phone.see('score')).toHaveText('100');
});
