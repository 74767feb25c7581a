import type { ResourcePlan, Term } from '../plan';
import type { Localized } from '@/domain/language';

const resource =
  (name: string, kind: ResourcePlan['kind'], titles: Localized) =>
  (terms: Term[]): ResourcePlan => ({ name, kind, titles, terms });

export const writingSheet = resource('writing-sheet', 'pdf', {
  fa: 'ورق مشق',
  ps: 'د مشق پاڼه',
  en: 'Writing sheet',
});

export const letterChart = resource('letter-chart', 'image', {
  fa: 'جدول حرف‌ها',
  ps: 'د تورو جدول',
  en: 'Letter chart',
});

export const numberChart = resource('number-chart', 'image', {
  fa: 'جدول عددها',
  ps: 'د شمېرو جدول',
  en: 'Number chart',
});

export const wordsAloud = resource('word-list', 'audio', {
  fa: 'کلمه‌ها را بشنوید',
  ps: 'کلمې واورئ',
  en: 'Words read aloud',
});

export const lettersAloud = resource('letter-list', 'audio', {
  fa: 'حرف‌ها را بشنوید',
  ps: 'توري واورئ',
  en: 'Letters read aloud',
});

export const numbersAloud = resource('number-list', 'audio', {
  fa: 'عددها را بشنوید',
  ps: 'شمېرې واورئ',
  en: 'Numbers read aloud',
});
