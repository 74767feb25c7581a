import { COLORS } from '@/constants/theme';

import { circle, ellipse } from './outlines';

export type MascotMood = 'idle' | 'cheer' | 'think' | 'sleep';

/** The attributes of one SVG path. */
export interface Shape {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeLinecap?: 'round';
  transform?: string;
}

/** The side of the square that Hudhud stands in. */
export const MASCOT_CANVAS = 200;

const PLUMAGE = '#ee9446';
const PLUMAGE_SHADE = '#d97a2b';
const BREAST = '#f9c48a';
const CHEEK = '#eb7c48';
const HORN = '#4a4f63';

const line = (d: string, stroke: string, strokeWidth: number): Shape => ({
  d,
  stroke,
  strokeWidth,
  strokeLinecap: 'round',
});

const rotated = (shapes: Shape[], degrees: number, pivot: string): Shape[] =>
  shapes.map(shape => ({ ...shape, transform: `rotate(${degrees} ${pivot})` }));

const TAIL: Shape[] = [
  { d: 'M66 146 12 160l8 20 54-16Z', fill: COLORS.ink },
  { d: 'm36 154 7 19', stroke: COLORS.white, strokeWidth: 7 },
];

const LEGS = line('M94 172v19m-8 1h18M116 170v21m-8 1h18', HORN, 4.5);

const BODY: Shape[] = [
  { d: ellipse(102, 135, 46, 42), fill: PLUMAGE },
  { d: ellipse(117, 143, 27, 30), fill: BREAST },
];

const CREST_ROOT = '112 66';
const CREST_FEATHER: Shape[] = [
  { d: 'M112 66C101 44 101 20 112 8c11 12 11 36 0 58Z', fill: PLUMAGE, stroke: PLUMAGE_SHADE },
  { d: 'M104.3 26C105.2 19 108 12.5 112 8c4 4.5 6.8 11 7.7 18Z', fill: COLORS.ink },
  { d: 'M104.2 26h15.6l.4 4h-16.4Z', fill: COLORS.white },
];

const HEAD: Shape[] = [
  { d: circle(113, 82, 35), fill: PLUMAGE },
  { d: ellipse(120, 96, 8, 5), fill: CHEEK },
];

const SHOULDER = '104 120';
const WING: Shape[] = [
  { d: 'M108 116c6 24-22 46-66 40 6-30 40-56 66-40Z', fill: COLORS.ink },
  {
    d: 'M82 117q6 18 1 34M67 126q5 14 2 29M55 138q3 9 1 18',
    stroke: COLORS.white,
    strokeWidth: 6,
  },
  { d: 'M108 116c3 11-2 22-13 30 2-12 1-23-3-33 6-1 11 0 16 3Z', fill: PLUMAGE_SHADE },
];

const CLOSED_BEAK: Shape = { d: 'M143 78q32 1 54 22-26-11-55-9Z', fill: HORN };
const OPEN_BEAK: Shape = {
  d: 'M143 77q28-8 52-1-26 1-50 10ZM144 86q24 2 42 14-22-6-44-6Z',
  fill: HORN,
};

const openEye = (pupilX: number, pupilY: number): Shape[] => [
  { d: circle(126, 76, 10), fill: COLORS.white },
  { d: circle(pupilX, pupilY, 6.3), fill: COLORS.ink },
  { d: circle(pupilX + 2.3, pupilY - 2.3, 2.1), fill: COLORS.white },
];

const POSES: Record<MascotMood, { crestAngles: number[]; face: Shape[]; wing: Shape[] }> = {
  idle: {
    crestAngles: [-50, -28, -6, 16, 38],
    face: [...openEye(128, 76), CLOSED_BEAK],
    wing: WING,
  },
  cheer: {
    crestAngles: [-72, -42, -12, 18, 48],
    face: [line('M117 79q9-13 18 0', COLORS.ink, 4), OPEN_BEAK],
    wing: rotated(WING, 62, SHOULDER),
  },
  think: {
    crestAngles: [-62, -48, -34, -20, -6],
    face: [...openEye(127, 72.5), line('M117 61q9-6 18-1', COLORS.ink, 2.5), CLOSED_BEAK],
    wing: WING,
  },
  sleep: {
    crestAngles: [-86, -78, -70, -62, -54],
    face: [line('M117 76q9 9 18 0', COLORS.ink, 3.5), CLOSED_BEAK],
    wing: WING,
  },
};

/** Hudhud from back to front, as plain data so that the app's icons are made from it too. */
export const mascotShapes = (mood: MascotMood): Shape[] => {
  const { crestAngles, face, wing } = POSES[mood];
  const crest = crestAngles.flatMap(angle => rotated(CREST_FEATHER, angle, CREST_ROOT));
  return [...TAIL, LEGS, ...BODY, ...crest, ...HEAD, ...face, ...wing];
};
