import kebabCase from 'lodash/kebabCase';
import sharp from 'sharp';

import { mascotShapes } from '@/components/art/mascotShapes';
import { COLORS, GRADIENT } from '@/constants/theme';

import { saveAsset } from './assetFiles';

import type { Shape } from '@/components/art/mascotShapes';

// Every picture is drawn on a square of side 100 around the origin, so sizes are percentages.
const SQUARE = 'x="-50" y="-50" width="100" height="100"';

/** A circle that just holds Hudhud, on the mascot's own canvas. */
const BIRD_BOUNDS = { x: 100, y: 112, diameter: 212 };

/** Android may mask away all but the middle 66 of an adaptive icon's 108 dp. */
const SAFE_ZONE = 58;

const toPath = (shape: Shape) => {
  const attributes = Object.entries(shape).map(([name, value]) => `${kebabCase(name)}="${value}"`);
  return `<path ${attributes.join(' ')}/>`;
};

const bird = (diameter: number) => `
  <g transform="scale(${diameter / BIRD_BOUNDS.diameter}) translate(${-BIRD_BOUNDS.x} ${-BIRD_BOUNDS.y})">
    ${mascotShapes('idle').map(toPath).join('')}
  </g>`;

const birdInDisc = (diameter: number) =>
  `<circle r="${diameter / 2}" fill="${COLORS.cream}"/>${bird(diameter * 0.88)}`;

const GRADIENT_GROUND = `
  <linearGradient id="ground" x2="1" y2="1">
    ${GRADIENT.map((color, index) => `<stop offset="${index / (GRADIENT.length - 1)}" stop-color="${color}"/>`).join('')}
  </linearGradient>
  <rect ${SQUARE} fill="url(#ground)"/>`;

/** A silhouette whose white parts, the only ones rich in blue, become holes: the eye and stripes. */
const stencil = (drawing: string) => `
  <filter id="stencil" color-interpolation-filters="sRGB">
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 -2.5 0 2.5"/>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter>
  <g filter="url(#stencil)">${drawing}</g>`;

const ICONS = [
  { name: 'icon', pixels: 1024, drawing: GRADIENT_GROUND + birdInDisc(84) },
  { name: 'adaptive-icon', pixels: 1024, drawing: bird(SAFE_ZONE) },
  { name: 'adaptive-icon-monochrome', pixels: 1024, drawing: stencil(bird(SAFE_ZONE)) },
  { name: 'splash-icon', pixels: 1024, drawing: birdInDisc(100) },
  { name: 'favicon', pixels: 48, drawing: birdInDisc(100) },
];

export const makeIcons = async () => {
  for (const { name, pixels, drawing } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      viewBox="-50 -50 100 100" fill="none">${drawing}</svg>`;
    const png = await sharp(Buffer.from(svg))
      .png({ palette: true, dither: 0, effort: 10, compressionLevel: 9 })
      .toBuffer();
    await saveAsset(`images/${name}.png`, png);
  }
};
