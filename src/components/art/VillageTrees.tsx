import { Path } from 'react-native-svg';

import { COURSE_COLORS } from '@/constants/theme';

import { circle } from './outlines';
import { PAINTS } from './paints';

type Tree = [x: number, ground: number, scale: number];
type Offset = [x: number, y: number];

const LEAVES = { lit: '#4aa15c', main: '#3f9455', shade: '#2f7d47' };

const POPLARS: Tree[] = [
  [24, 292, 1],
  [50, 284, 0.8],
  [74, 290, 0.65],
  [338, 440, 0.9],
  [314, 432, 0.7],
];

const POMEGRANATES: Tree[] = [
  [40, 600, 1],
  [100, 640, 0.75],
];

const CROWN: Offset[] = [[0, -32]];
const BOUGHS: Offset[] = [
  [-14, -22],
  [14, -22],
];
const FRUIT: Offset[] = [
  [-9, -36],
  [8, -40],
  [12, -23],
  [-13, -21],
  [0, -27],
];

const trunk = ([x, ground, scale]: Tree) =>
  `M${x - 2.5 * scale} ${ground + 2}v${-18 * scale}h${5 * scale}v${18 * scale}Z`;

const poplarHalves = (side: 1 | -1) =>
  POPLARS.map(([x, ground, scale]) => {
    const curve = [13 * side, 18, 14 * side, 50, 0, 64].map(length => length * scale);
    return `M${x} ${ground - 70 * scale}c${curve.join(' ')}Z`;
  }).join('');

const onPomegranates = (offsets: Offset[], radius: number) =>
  POMEGRANATES.flatMap(([x, ground, scale]) =>
    offsets.map(([dx, dy]) => circle(x + dx * scale, ground + dy * scale, radius * scale))
  ).join('');

/** All of the village's trees, as one path for each colour. */
export const VillageTrees = () => (
  <>
    <Path d={[...POPLARS, ...POMEGRANATES].map(trunk).join('')} fill={PAINTS.wood} />
    <Path d={onPomegranates(CROWN, 20)} fill={LEAVES.lit} />
    <Path d={poplarHalves(-1) + poplarHalves(1) + onPomegranates(BOUGHS, 12)} fill={LEAVES.main} />
    <Path d={poplarHalves(1)} fill={LEAVES.shade} />
    <Path d={onPomegranates(FRUIT, 3)} fill={COURSE_COLORS.dari.main} />
  </>
);
