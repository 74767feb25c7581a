import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { COLORS } from '@/constants/theme';

const fontFace = (family: string, file: string) =>
  `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${readFileSync(require.resolve(`@expo-google-fonts/${file}`), 'base64')}); }`;

const styles = () =>
  [
    fontFace('Naskh', 'noto-naskh-arabic/600SemiBold/NotoNaskhArabic_600SemiBold.ttf'),
    fontFace('Vazirmatn', 'vazirmatn/700Bold/Vazirmatn_700Bold.ttf'),
    ...Object.entries(COLORS).map(([name, color]) => `:root { --${name}: ${color}; }`),
    readFileSync(path.join(__dirname, 'markup.css'), 'utf8'),
  ].join('\n');

/** Draws HTML in Chromium, which keeps a word joined when one of its letters has its own colour. */
export const openEasel = async () => {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
    args: ['--disable-lcd-text'],
  });
  const page = await browser.newPage();
  await page.setContent(
    `<!doctype html><html lang="fa-AF"><title>Sabaqabad</title><style>${styles()}</style></html>`
  );

  const show = (html: string) =>
    page.evaluate(async content => {
      document.body.innerHTML = content;
      await Promise.all([...document.fonts].map(font => font.load()));
      await Promise.all([...document.images].map(image => image.decode()));
    }, html);

  return {
    png: async (html: string) => {
      await show(html);
      return page.locator('body > *').screenshot({ omitBackground: true });
    },
    pdf: async (html: string) => {
      await show(html);
      return page.pdf({ format: 'A4', printBackground: true });
    },
    close: () => browser.close(),
  };
};

export type Easel = Awaited<ReturnType<typeof openEasel>>;
