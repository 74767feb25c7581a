import { getDate } from 'date-fns/getDate';
import { getMonth } from 'date-fns/getMonth';
import { getYear } from 'date-fns/getYear';
import { getDate as getSolarDate } from 'date-fns-jalali/getDate';
import { getMonth as getSolarMonth } from 'date-fns-jalali/getMonth';
import { getYear as getSolarYear } from 'date-fns-jalali/getYear';

import { translate } from './translate';

import type { UiLanguage } from '@/domain/language';

/** Solar Hijri in Dari and Pashto, Gregorian in English. */
export const formatDate = (language: UiLanguage, time: number): string => {
  const { day, month, year } =
    language === 'en'
      ? { day: getDate(time), month: getMonth(time), year: getYear(time) }
      : { day: getSolarDate(time), month: getSolarMonth(time), year: getSolarYear(time) };
  const monthNames = translate(language, 'format.months').split(' ');
  return translate(language, 'format.date', { day, month: monthNames[month] ?? month + 1, year });
};
