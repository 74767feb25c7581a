const path = require('node:path');

const { COLORS, COLUMN_WIDTH, CONFINED_TEXT_SCALE } = require('./src/constants/theme');

// Only text is in rem, so a browser's text size grows the words and not the gaps, as a phone's does.
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 20, 24, 28, 32, 40, 48];

const scalable = (name, points) => ({
  [name]: `${points / 16}rem`,
  [`${name}-confined`]: `min(${points / 16}rem, ${points * CONFINED_TEXT_SCALE}px)`,
});

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['App.tsx', 'src/**/*.tsx'].map(pattern => path.join(__dirname, pattern)),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    spacing: Object.fromEntries(STEPS.map(step => [step, `${step * 4}px`])),
    borderRadius: { field: '12px', card: '16px', sheet: '28px', full: '9999px' },
    fontSize: {
      ...scalable('caption', 14),
      ...scalable('body', 16),
      ...scalable('heading', 18),
      ...scalable('title', 22),
      // Already over twice the body's size, these stay as they are, so that a word fits its line.
      word: '34px',
      display: '46px',
      score: '64px',
    },
    extend: {
      lineHeight: { latin: '1.3', arabic: '1.7', naskh: '1.9', vowelled: '2.4' },
      maxWidth: { column: `${COLUMN_WIDTH}px` },
      boxShadow: { card: '0px 2px 6px rgba(15, 23, 42, 0.12)' },
      elevation: { card: 2 },
    },
  },
};
