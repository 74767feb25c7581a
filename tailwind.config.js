const path = require('node:path');

const { COLORS, COLUMN_WIDTH } = require('./src/constants/theme');

// Only text is in rem, so a browser's text size grows the words and not the gaps, as a phone's does.
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 20, 24, 28, 32, 40, 48];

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
      caption: '0.875rem',
      body: '1rem',
      heading: '1.125rem',
      title: '1.375rem',
      word: '2rem',
      display: '2.75rem',
      score: '4rem',
    },
    extend: {
      lineHeight: { latin: '1.3', arabic: '1.7', naskh: '1.9', vowelled: '2.4' },
      maxWidth: { column: `${COLUMN_WIDTH}px` },
      boxShadow: { card: '0px 2px 6px rgba(15, 23, 42, 0.12)' },
      elevation: { card: 2 },
    },
  },
};
