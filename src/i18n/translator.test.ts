import { existsSync } from 'node:fs';

import { formatDate } from './formatDate';
import en from './locales/en.json';
import fa from './locales/fa.json';
import ps from './locales/ps.json';
import { translatorFor } from './translator';
import voiceScript from '../../assets/voice/script.json';

const placeholdersOf = messages =>
  Object.entries(messages)
    .flatMap(([section, texts]) =>
      Object.entries(texts).map(
        ([key, text]) =>
          `${section}.${key} ${JSON.stringify(text)
            .match(/%\{\w+\}/g)
            ?.sort()}`
      )
    )
    .sort();

test.each([
  ['Dari', fa],
  ['Pashto', ps],
])('%s has the same placeholders as English', (_, messages) => {
  expect(placeholdersOf(messages)).toEqual(placeholdersOf(en));
});

test("Pashto and Dari use their own letters, not Arabic's, Urdu's or each other's", () => {
  expect(JSON.stringify(ps)).not.toMatch(/[گكےٹڈڑںہھ]/);
  expect(JSON.stringify(fa)).not.toMatch(/[ګكيېۍټډړږښځڅڼ]/);
});

test.each(['fa', 'ps', 'en'])('every line of the voice script has its clip in %s', folder => {
  const missing = Object.keys(voiceScript).filter(
    clip => !existsSync(`assets/voice/${folder}/${clip}.mp3`)
  );
  expect(missing).toEqual([]);
});

test('a title that looks like a placeholder or a pattern stays text, with its own digits', () => {
  const title = '<b>1</b> %{number} $& {{x}}';
  expect(translatorFor('fa-AF').t('path.unit', { title, number: 12 })).toBe(`بخش ۱۲: ${title}`);
});

test('a count picks its plural form', () => {
  expect(translatorFor('en').t('results.practise', { count: 1 })).toBe('Practise 1 missed answer');
  expect(translatorFor('ps').t('results.practise', { count: 2 })).toBe('د ۲ ناسمو ځوابونو تمرین');
});

test.each([
  [0, '0:00'],
  [135.9, '2:15'],
  [3605, '1:00:05'],
])('%p seconds read %s', (seconds, clock) => {
  expect(translatorFor('en').formatClock(seconds)).toBe(clock);
});

test.each([
  ['en', 1, '1 kB'],
  ['en', 999_500, '1 MB'],
  ['en', 999_990_000, '1 GB'],
  ['fa-AF', 1_240_000, '۱٫۲ میگابایت'],
])('in %s, %i bytes read %s', (language, bytes, text) =>
  expect(translatorFor(language).formatBytes(bytes)).toBe(text)
);

test.each([
  ['en', 21, '21 March 2026'],
  ['fa-AF', 21, '۱ حمل ۱۴۰۵'],
  ['ps', 20, '۲۹ کب ۱۴۰۴'],
])('in %s, %i March 2026 reads %s', (language, day, text) => {
  expect(formatDate(language, new Date(2026, 2, day, 12).getTime())).toBe(text);
});
