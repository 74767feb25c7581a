import { memo } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { COLORS, COURSE_COLORS } from '@/constants/theme';

import { Drawing } from './Drawing';
import { arch, circle, diamond } from './outlines';
import { PAINTS } from './paints';

import type { CourseSlug } from '@/domain/catalog';
import type { ReactElement } from 'react';

/** Height divided by width. */
export const HOUSE_ASPECT = 156 / 148;

const WALL = { lit: '#ebc08f', main: '#e2b27d', shade: '#cf9a63' };
const DOME_SHADE = '#159a8b';

const dotsAlong = (y: number, radius: number, xs: number[]) =>
  xs.map(x => circle(x, y, radius)).join('');

const archPair = (spread: number, sill: number, width: number, height: number) =>
  arch(-spread, sill, width, height) + arch(spread, sill, width, height);

const GroundFloor = ({ color }: { color: string }) => (
  <>
    <Ellipse cy={2} rx={72} ry={8} fill={COLORS.ink} fillOpacity={0.12} />
    <Rect x={-58} y={-64} width={116} height={66} rx={4} fill={WALL.main} />
    <Rect x={40} y={-64} width={18} height={66} rx={3} fill={WALL.shade} />
    <Rect x={-63} y={-70} width={126} height={10} rx={4} fill={PAINTS.clay} />
    <Path d={dotsAlong(-55, 2.6, [-48, -29, -10, 10, 29, 48])} fill={PAINTS.wood} />
    <Path d={arch(0, 2, 34, 50)} fill={COLORS.cream} />
    <Path d={arch(0, 2, 26, 45) + archPair(37.5, -16, 19, 27)} fill={color} />
    <Path d={archPair(37.5, -19, 13, 20)} fill={PAINTS.lamplight} />
    <Path d="M0-41V2" stroke={COLORS.ink} strokeOpacity={0.3} />
  </>
);

const UpperRoom = ({ x, color }: { x: number; color: string }) => (
  <G transform={`translate(${x})`}>
    <Rect x={-31} y={-104} width={62} height={38} rx={3} fill={WALL.lit} />
    <Rect x={-35} y={-109} width={70} height={8} rx={3} fill={PAINTS.clay} />
    <Path d={archPair(12.5, -75, 15, 21)} fill={color} />
  </G>
);

const Carpet = () => (
  <>
    <Rect x={16} y={-88} width={36} height={19} fill={COURSE_COLORS.dari.edge} />
    <Path d={diamond(25, -79, 6) + diamond(43, -79, 6)} fill={COLORS.star} />
    <Path d="M12-89h44M13-89v20M55-89v20" stroke={PAINTS.wood} strokeWidth={2} />
  </>
);

const Abacus = () => (
  <G stroke={PAINTS.wood}>
    <Rect x={-52} y={-98} width={40} height={28} rx={2} fill={COLORS.cream} strokeWidth={2.5} />
    <Path d="M-52-90h40M-52-78h40" />
    <Path d={dotsAlong(-90, 3.4, [-45, -38, -19])} fill={COURSE_COLORS.dari.main} stroke="none" />
    <Path d={dotsAlong(-78, 3.4, [-45, -26, -19])} fill={COURSE_COLORS.math.main} stroke="none" />
  </G>
);

const Dome = () => (
  <>
    <Rect x={-34} y={-80} width={68} height={12} fill={COURSE_COLORS.quran.main} />
    <Path d={[-26, -13, 0, 13, 26].map(x => diamond(x, -74.5, 4)).join('')} fill={COLORS.cream} />
    <Path d={`M-1.5-136h3v10h-3Z${circle(0, -138, 3.5)}`} fill={COLORS.star} />
    <Path d="M-34-80c-8-26 18-34 34-48 16 14 42 22 34 48Z" fill={PAINTS.turquoise} />
    <Path d="M0-128c16 14 42 22 34 48H14c6-20-2-34-14-48Z" fill={DOME_SHADE} />
  </>
);

// The rooftop tells the houses apart without a label, and without relying on colour.
const ROOFTOPS: Record<CourseSlug, ReactElement> = {
  dari: (
    <>
      <UpperRoom x={-25} color={COURSE_COLORS.dari.main} />
      <Carpet />
    </>
  ),
  math: (
    <>
      <UpperRoom x={25} color={COURSE_COLORS.math.main} />
      <Abacus />
    </>
  ),
  quran: <Dome />,
};

export const House = memo(({ slug, width }: { slug: CourseSlug; width: number }) => (
  <Drawing width={width} height={width * HOUSE_ASPECT} viewBox="-74 -144 148 156">
    {ROOFTOPS[slug]}
    <GroundFloor color={COURSE_COLORS[slug].main} />
  </Drawing>
));
House.displayName = 'House';
