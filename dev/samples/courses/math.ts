import { countAlong, countingLesson, showNumber } from '../teaching/countingLessons';
import { WORDS } from '../teaching/dariWords';
import { askEach, listenChoose, matchImage } from '../teaching/games';
import { number, numbers } from '../teaching/numbers';
import { numberChart, numbersAloud, writingSheet } from '../teaching/resources';
import { MINUS_SLIDE, PLUS_SLIDE, sumLesson } from '../teaching/sumLessons';

import type { CoursePlan } from '../plan';

const { apple, ball, pear, star } = WORDS;
const zeroToFive = numbers(0, 5, pear);
const elevenToTwenty = numbers(11, 20, apple);

export const mathCourse: CoursePlan = {
  slug: 'math',
  units: [
    {
      titles: { fa: 'شمردن', ps: 'شمېرل', en: 'Counting' },
      lessons: [
        {
          ...countingLesson(
            { fa: 'از ۱ تا ۵', ps: 'له ۱ تر ۵', en: 'From 1 to 5' },
            24,
            numbers(1, 5, apple)
          ),
          resources: [
            writingSheet(numbers(1, 5, apple)),
            numberChart(numbers(1, 10, apple)),
            numbersAloud(numbers(1, 10, apple)),
          ],
        },
        countingLesson(
          { fa: 'از ۶ تا ۱۰', ps: 'له ۶ تر ۱۰', en: 'From 6 to 10' },
          24,
          numbers(6, 10, star)
        ),
        {
          titles: { fa: 'صفر', ps: 'صفر', en: 'Zero' },
          seconds: 20,
          slides: [
            ...countAlong([...zeroToFive].reverse()),
            { ...showNumber(number(0, pear)), lines: ['صفر یعنی هیچ', 'با من بگویید', 'صفر'] },
          ],
          games: [matchImage(askEach(zeroToFive))],
        },
      ],
    },
    {
      titles: { fa: 'جمع و تفریق', ps: 'جمع او تفریق', en: 'Adding and taking away' },
      lessons: [
        sumLesson({
          titles: { fa: 'جمع تا ۵', ps: 'تر ۵ پورې جمع', en: 'Add within 5' },
          seconds: 30,
          opening: PLUS_SLIDE,
          thing: apple,
          sums: ['1+1', '2+1', '2+2', '3+2'],
        }),
        sumLesson({
          titles: { fa: 'جمع تا ۱۰', ps: 'تر ۱۰ پورې جمع', en: 'Add within 10' },
          seconds: 34,
          thing: ball,
          sums: ['5+1', '4+3', '4+4', '6+3', '5+5'],
        }),
        sumLesson({
          titles: { fa: 'تفریق تا ۵', ps: 'تر ۵ پورې تفریق', en: 'Subtract within 5' },
          seconds: 30,
          opening: MINUS_SLIDE,
          thing: pear,
          sums: ['2-1', '4-2', '5-1', '5-2'],
        }),
        sumLesson({
          titles: { fa: 'تفریق تا ۱۰', ps: 'تر ۱۰ پورې تفریق', en: 'Subtract within 10' },
          seconds: 34,
          thing: apple,
          sums: ['6-1', '8-2', '9-6', '10-3', '7-3'],
        }),
      ],
    },
    {
      titles: { fa: 'تا بیست', ps: 'تر شلو پورې', en: 'Up to twenty' },
      lessons: [
        {
          titles: { fa: 'از ۱۱ تا ۲۰', ps: 'له ۱۱ تر ۲۰', en: 'From 11 to 20' },
          seconds: 28,
          slides: countAlong(elevenToTwenty),
          games: [
            matchImage(askEach(elevenToTwenty.slice(0, 5))),
            listenChoose(askEach(elevenToTwenty.slice(5))),
          ],
          resources: [numberChart(elevenToTwenty), numbersAloud(elevenToTwenty)],
        },
        sumLesson({
          titles: { fa: 'حساب تا ۲۰', ps: 'تر ۲۰ پورې حساب', en: 'Sums within 20' },
          seconds: 38,
          thing: apple,
          sums: ['10+2', '10+5', '10+10', '14-4', '18-5'],
        }),
      ],
    },
  ],
};
