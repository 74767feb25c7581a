import { icons } from '@iconify-json/noto';

import type { Picture } from '../plan';

const emojiHtml = (name: string) => {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`Noto has no emoji named ${name}.`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${icons.width} ${icons.height}">${icon.body}</svg>`;
  return `<img src="data:image/svg+xml,${encodeURIComponent(svg)}">`;
};

/** Groups stand in rows of five unless told otherwise, like the fingers of a hand. */
export const pictureHtml = ({ emoji, count, crossedOut = 0 }: Picture, columns = 5): string => {
  if (count === undefined) return emojiHtml(emoji);
  const things = Array.from(
    { length: count },
    (_, index) =>
      `<span class="${index < count - crossedOut ? '' : 'crossed'}">${emojiHtml(emoji)}</span>`
  );
  return `<div class="group" style="--columns: ${columns}; --count: ${count}">${things.join('')}</div>`;
};

/** A game's tile is square and small, so up to ten things take shorter rows and grow. */
export const tileHtml = (picture: Picture): string => {
  const count = picture.count ?? 1;
  const columns = count > 10 ? 5 : Math.max(3, Math.ceil(Math.sqrt(count)));
  return `<div class="tile">${pictureHtml(picture, columns)}</div>`;
};
