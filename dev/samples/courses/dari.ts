import { letterLesson, letterTitles, readingLesson } from '../teaching/dariLessons';
import { ALPHABET, letters } from '../teaching/dariLetters';
import {
  meetLetter,
  quizFirstLetter,
  quizLetter,
  showWord,
  spellWord,
} from '../teaching/dariSlides';
import { WORDS, words } from '../teaching/dariWords';
import { askEach, matchImage } from '../teaching/games';
import { letterChart, wordsAloud, writingSheet } from '../teaching/resources';

import type { CoursePlan, LessonPlan, Slide } from '../plan';

const alefWords = words('horse', 'grapes', 'cloud', 'ring', 'ambulance');
const maddaWords = words('water', 'fire', 'sun', 'deer', 'mirror');

const alefLesson: LessonPlan = {
  titles: letterTitles('ا', 'Alef'),
  seconds: 28,
  slides: [
    meetLetter('ا'),
    ...alefWords.map(showWord),
    { title: 'آ', lines: ['ا با مد می‌شود آ'] },
    ...maddaWords.map(showWord),
  ],
  games: [matchImage(askEach([...alefWords, ...maddaWords]))],
  resources: [
    writingSheet([...letters('اآ'), ...words('water', 'cloud', 'horse', 'fire')]),
    letterChart(ALPHABET),
    wordsAloud([...alefWords, ...maddaWords]),
  ],
};

/** Tells Te from Be, joins both to Alef, and then questions the learner on all three. */
const firstLettersPractice: Slide[] = [
  meetLetter('ب', 'یک نقطه در زیر دارد'),
  ...words('goat', 'leaf', 'rain').map(showWord),
  { title: 'ب ت', lines: ['ب یک نقطه در زیر دارد', 'ت دو نقطه در بالا دارد'] },
  { title: 'ا ب ت', lines: ['حالا با من بخوانید'] },
  ...[{ text: 'با' }, { text: 'تا' }, WORDS.water, { text: 'تاب' }, WORDS.grandfather].flatMap(
    spellWord
  ),
  ...[...'تابت'].map(quizLetter),
  ...words('crown', 'rice', 'horse', 'watermelon', 'goat', 'ball').flatMap(quizFirstLetter),
  { title: 'ا ب ت', lines: ['با من بگویید', 'ا', 'ب', 'ت'] },
];

export const dariCourse: CoursePlan = {
  slug: 'dari',
  units: [
    {
      titles: { fa: 'حرف‌های اول', ps: 'لومړي توري', en: 'First letters' },
      lessons: [
        alefLesson,
        letterLesson('ب', 'Be', {
          seconds: 36,
          hint: 'یک نقطه در زیر دارد',
          forms: words('goat', 'axe', 'apple'),
          more: words('leaf', 'rain', 'rice'),
          review: 'ا',
        }),
        letterLesson('ت', 'Te', {
          seconds: 180,
          hint: 'دو نقطه در بالا دارد',
          forms: words('ball', 'book', 'tree'),
          more: words('crown', 'watermelon', 'axe', 'egg', 'telephone'),
          review: 'اب',
          extraSlides: firstLettersPractice,
        }),
        letterLesson('د', 'Dal', {
          seconds: 34,
          hint: 'به حرف بعدی نمی‌چسپد',
          forms: words('hand', 'mosque'),
          more: words('tree', 'door', 'tooth'),
        }),
      ],
    },
    {
      titles: { fa: 'کلمه‌های اول', ps: 'لومړۍ کلمې', en: 'First words' },
      lessons: [
        letterLesson('ن', 'Nun', {
          seconds: 37,
          hint: 'یک نقطه در بالا دارد',
          forms: words('pear', 'glasses', 'shirt'),
          more: words('bread', 'salt', 'coconut'),
        }),
        readingLesson(
          { fa: 'آب، نان', ps: 'آب، نان لوستل', en: 'Water and bread' },
          38,
          words('water', 'bread', 'grandfather', 'tooth')
        ),
        letterLesson('ر', 'Re', {
          seconds: 34,
          hint: 'به حرف بعدی نمی‌چسپد',
          forms: words('radio', 'camel'),
          more: words('fox', 'train', 'rope'),
        }),
        letterLesson('م', 'Mim', {
          seconds: 36,
          hint: 'نقطه ندارد',
          forms: words('snake', 'lemon', 'pen'),
          more: words('fish', 'car', 'chicken'),
          review: 'نر',
        }),
      ],
    },
    {
      titles: { fa: 'بیشتر بخوانیم', ps: 'نور هم ولولو', en: 'Reading more' },
      lessons: [
        letterLesson('س', 'Sin', {
          seconds: 33,
          hint: 'سه دندانه دارد',
          forms: words('apple', 'mosque', 'fly'),
          more: words('star', 'clock'),
        }),
        letterLesson('ش', 'Shin', {
          seconds: 33,
          hint: 'سه نقطه در بالا دارد',
          forms: words('lion', 'eye', 'fire'),
          more: words('camel', 'candle'),
          review: 'سم',
        }),
        letterLesson('ک', 'Kaf', {
          seconds: 37,
          hint: 'یک سرکش در بالا دارد',
          forms: words('book', 'hammer', 'salt'),
          more: words('key', 'mountain', 'potato'),
        }),
        readingLesson(
          { fa: 'دست، کتاب', ps: 'دست، کتاب لوستل', en: 'Hand and book' },
          40,
          words('snake', 'hand', 'camel', 'salt', 'book')
        ),
      ],
    },
  ],
};
