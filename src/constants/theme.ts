/** Every colour of the interface. Tailwind's classes are made from these. */
export const COLORS = {
  white: '#ffffff',
  background: '#f0f1f5',
  line: '#dde1ea',
  outline: '#838ca1',
  ink: '#1f2433',
  muted: '#5b6478',
  'muted-strong': '#454d60',
  link: '#125fae',
  brand: '#1673d1',
  'brand-soft': '#e6f1fc',
  'brand-fill': '#bfdbf7',
  success: '#157a41',
  'success-edge': '#0e5a2f',
  'success-soft': '#dcf3e4',
  danger: '#b3261e',
  'danger-soft': '#fdeceb',
  caution: '#8a4b00',
  star: '#f6b21b',
  cream: '#fff4e0',
  night: '#0f172a',
  'night-line': '#3b4670',
  watched: '#8791bd',
  played: '#20afe7',
} as const;

export const GRADIENT = ['#0b7cb0', COLORS.brand, '#4655d4'] as const;

export const CONFETTI_COLORS = [COLORS.star, COLORS.white, '#1fb5a3', '#f2938c', COLORS.cream];

export const COURSE_COLORS = {
  dari: { main: '#d6453d', edge: '#a82f2f', text: '#c53a33' },
  math: { main: '#1673d1', edge: '#0f559c', text: '#1673d1' },
  quran: { main: '#0d7f72', edge: '#085c52', text: '#0d7f72' },
} as const;

const DAY = '#b5e2fa';
const GLOW = '#f8c9a0';
const TWILIGHT = '#4b4a8f';
const DARK = '#161c3f';

/** Each kind of unit. `approach` is the dawn or dusk that leads into it from the other kind. */
export const TRAIL_COLORS = {
  sky: {
    ground: DAY,
    approach: [DARK, TWILIGHT, GLOW, DAY],
    card: COLORS.white,
    text: COLORS.ink,
    lock: { main: '#eef1f6', edge: '#c3cad8', icon: '#737c91' },
  },
  night: {
    ground: DARK,
    approach: [DAY, GLOW, TWILIGHT, DARK],
    card: '#252d4d',
    text: COLORS.white,
    lock: { main: COLORS['night-line'], edge: '#2a3358', icon: '#a3acd4' },
  },
} as const;

/** How far text may grow where it cannot scroll or wrap, as in a header or on a house's sign. */
export const CONFINED_TEXT_SCALE = 1.25;

/** On a tablet the app is a centred column of this width. */
export const COLUMN_WIDTH = 520;
