import { expect, type Page } from '@playwright/test';

import { sampleCatalog } from '../../../dev/samples/catalog';
import { latestCode } from '../../support/emulator';

/** Real playback, only faster, so that a test need not sit through a whole lesson. */
const WATCHING_RATE = 6;

/** One browser, driven as a learner would use a phone. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Screens beneath the top one stay in the page, hidden. */
  see = testId => this.page.getByTestId(testId).filter({ visible: true });

  text = words => this.page.getByText(words).filter({ visible: true });

  async tap(...testIds) {
    for (const testId of testIds) await this.see(testId).last().click();
  }

  async restart() {
    await this.page.reload();
    await expect(this.see(/^(house-dari|go-guest)$/)).toBeVisible();
  }

  setOffline = isOffline => this.page.context().setOffline(isOffline);

  setInBackground = isHidden =>
    this.page.evaluate(hidden => {
      const value = hidden ? 'hidden' : 'visible';
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, isHidden);

  stored = key => this.page.evaluate(name => JSON.parse(localStorage.getItem(name))?.data, key);

  record = lessonId => this.stored(`learner/guest/progress/${lessonId}`);

  /** The address of every sound started so far, in order. */
  heard = () => this.page.evaluate(() => window.sounds.map(({ src }) => decodeURI(src)));

  hearing = () =>
    this.page.evaluate(() => [
      ...new Set(window.sounds.filter(({ element }) => !element.paused).map(({ src }) => src)),
    ]);

  async fillProfile({ name = 'Learner', age = '12', province = 'AF-KAB' } = {}) {
    await this.see('name').fill(name);
    await this.see('age').fill(age);
    await this.see('province').selectOption(province);
  }

  async requestCode(number) {
    await this.see('phone').fill(number);
    await this.tap('send-code');
    await expect(this.see('code')).toBeVisible({ timeout: 30_000 });
  }

  async enterCodeFor(number) {
    await this.requestCode(number);
    await this.see('code').fill(await latestCode(number));
    await this.tap('verify');
    await expect(this.see('code')).toBeHidden({ timeout: 30_000 });
  }

  async logIn(number) {
    await this.tap('language-en', 'go-login');
    await this.enterCodeFor(number);
  }

  expectSynced = () => expect(this.see('sync-saved')).toBeVisible({ timeout: 30_000 });

  expectLesson = (lessonId, state) =>
    expect(this.see(`lesson-${lessonId}`)).toHaveAccessibleName(new RegExp(`, ${state}`));

  async openLesson(lessonId) {
    await this.tap(`house-${lessonId.split('-')[0]}`, `lesson-${lessonId}`);
    await this.expectLoaded();
  }

  expectLoaded = () => expect(this.see('clock').last()).toContainText('/');

  video = () => this.page.locator('video').last();

  position = () => this.video().evaluate(video => video.currentTime);

  async play(rate = WATCHING_RATE) {
    await this.expectLoaded();
    await this.video().evaluate((video, playbackRate) => (video.playbackRate = playbackRate), rate);
    await this.tap('play-pause');
  }

  /** Plays to a second and pauses there, slowing down in time not to run past it. */
  async watchTo(seconds) {
    await this.play(1);
    await this.video().evaluate(
      async (video, [target, rate]) => {
        while (video.currentTime < target) {
          video.playbackRate = Math.min(rate, Math.max(1, target - video.currentTime - 1));
          await new Promise(resolve => setTimeout(resolve, 30));
        }
        video.pause();
      },
      [seconds, WATCHING_RATE]
    );
  }

  async watchToGate() {
    await this.play();
    await expect(this.see('play-games')).toBeEnabled({ timeout: 60_000 });
  }

  /** Drags the seek handle between two shares of the bar's width. */
  async dragSeekBar(from, to) {
    const bar = this.see('seek-bar').last();
    const { x, y, width, height } = await bar.boundingBox();
    await bar.hover({ position: { x: from * width, y: height / 2 } });
    await this.page.mouse.down();
    await this.page.mouse.move(x + to * width, y + height / 2, { steps: 8 });
    await this.page.mouse.up();
  }

  async downloadLesson() {
    await this.tap('download');
    await expect(this.see('delete-download')).toBeVisible({ timeout: 30_000 });
  }

  /** The names of the files in the app's folder. */
  files = () =>
    this.page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      return Array.fromAsync((await root.getDirectoryHandle('downloads')).keys());
    });

  async currentItem() {
    const testId = await this.see(/^item-/).getAttribute('data-testid');
    return sampleCatalog.gameItems.find(item => testId === `item-${item.id}`);
  }

  async answer(isRight) {
    const item = await this.currentItem();
    const option = item.options.find(({ id }) => (id === item.correctOptionId) === isRight);
    await this.tap(`option-${option.id}`);
    return item;
  }

  /** Plays until Results, getting the first `wrong` items wrong. */
  async playGame({ wrong = 0 } = {}) {
    const itemOrScore = this.see(/^(item-|score$)/);
    for (let turn = 0; (await itemOrScore.getAttribute('data-testid')) !== 'score'; turn++) {
      await this.answer(turn >= wrong);
      await this.tap('next');
    }
  }
}
