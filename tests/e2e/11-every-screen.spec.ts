import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { findLayoutFaults } from './support/layoutFaults';
import { completedUpTo, resourceOf, watched } from './support/samples';
import { test } from './support/test';
import { randomPhone } from '../../dev/stack/createAccount';

const eighty = phrase => phrase.repeat(8).slice(0, 80);
const titles = {
  en: eighty('Reading everyday words with the letter Be, '),
  fa: eighty('خواندن کلمه‌های روزمره با حرف ب، '),
  ps: eighty('د ب له توري سره د ورځنیو کلمو لوستل، '),
};

const DISPLAYS = {
  'a small phone': { viewport: { width: 320, height: 568 }, textSize: '100%', runsAxe: true },
  'a small phone with 200% text': { viewport: { width: 320, height: 568 }, textSize: '200%' },
  'a tablet': { viewport: { width: 820, height: 1180 }, textSize: '100%' },
};

const settle = () =>
  Promise.allSettled(
    document
      .getAnimations()
      .filter(animation => animation.effect.getTiming().iterations !== Infinity)
      .map(animation => animation.finish())
  );

const findAxeFaults = async () => {
  const { violations } = await window.axe.run({ preload: false });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 120)}`));
};

/** Visits each screen and dialog, calling `check` once it shows the element with that test id. */
const tour = async (phone, language, check) => {
  await check('Village', 'continue');
  await phone.tap('change-language');
  await check('Languages', 'language-en');
  await phone.tap('close', 'go-downloads');
  await check('No downloads', 'empty-state');
  await phone.tap('back', 'total-score');
  await check('Progress', 'last-active');
  await phone.tap('back', 'house-dari');
  await check('Path', 'lesson-dari-2');

  await phone.tap('lesson-dari-2');
  await check('Lesson', 'game-dari-2-game-1');
  await phone.downloadLesson();
  await check('Lesson, scrolled', 'delete-download');
  await phone.tap('play-games');
  await check('Picture game', 'prompt');
  await phone.answer(false);
  await check('Wrong answer', 'next');
  await phone.tap('next');
  await phone.playGame();
  await phone.tap('go-on');
  await check('Listening game', 'prompt');
  await phone.tap('back');
  await check('Leaving a game', 'confirm');
  await phone.tap('cancel');
  await phone.playGame({ wrong: 1 });
  await check('Results', 'practise');

  await phone.tap('go-on');
  await phone.expectLoaded();
  await check('New lesson', 'gate-mark');
  await phone.setOffline(true);
  await phone.tap('back', 'lesson-dari-3');
  await check('Lesson, offline', 'out-of-reach');
  await phone.setOffline(false);
  await phone.tap('back', 'back', 'go-downloads');
  await check('Downloads', 'file-dari-2');

  await phone.tap('back', 'go-profile');
  await phone.see('age').fill('');
  await phone.tap('save');
  await check('Profile', 'log-out');
  await phone.tap('log-out', `language-${language}`);
  await check('Welcome', 'go-guest');
  await phone.tap('go-guest');
  await check('Guest', 'guest-start');
  await phone.tap('back', 'go-sign-up', 'send-code');
  await check('Sign up', 'phone');
  await phone.requestCode(randomPhone());
  await phone.tap('sms');
  await check('Code', 'code');
};

for (const language of ['fa-AF', 'ps', 'en']) {
  for (const [display, { viewport, textSize, runsAxe }] of Object.entries(DISPLAYS)) {
    test(`every screen is whole and accessible in ${language} on ${display}`, async ({
      openApp,
      catalog,
    }, testInfo) => {
      test.slow();
      const longTitled = [
        'lessons/dari-2',
        'lessons/dari-3',
        'units/dari-unit-1',
        `resources/${resourceOf('dari-2', 'pdf').id}`,
      ];
      await catalog.edit(Object.fromEntries(longTitled.map(path => [path, { titles }])));
      const guest = {
        profile: { uiLanguage: language },
        records: [...completedUpTo(1), watched('dari-2')],
      };
      const phone = await openApp({ catalog, viewport, guest });
      const { page } = phone;
      await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
      if (runsAxe) await page.addScriptTag({ content: axeSource });

      await tour(phone, language, async (screen, testId) => {
        await expect(phone.see(testId)).toBeVisible();
        await expect.soft
          .poll(() => page.evaluate(settle).then(() => page.evaluate(findLayoutFaults)), {
            message: screen,
            timeout: 3000,
          })
          .toEqual([]);
        if (runsAxe) expect.soft(await page.evaluate(findAxeFaults), screen).toEqual([]);
        await page.screenshot({ path: testInfo.outputPath(`${screen}.png`) });
      });
    });
  }
}
