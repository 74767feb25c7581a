import { DAMMA, FATHA, KASRA, lettersLesson, vowelLesson } from '../teaching/qaidaLessons';
import { QAIDA_LETTERS } from '../teaching/qaidaLetters';
import { letterChart, lettersAloud } from '../teaching/resources';

import type { CoursePlan } from '../plan';

/** Letters and short vowels only: a verse is never given to a synthetic voice. */
export const quranCourse: CoursePlan = {
  slug: 'quran',
  units: [
    {
      titles: { fa: 'حرف‌های قاعده', ps: 'د قاعدې توري', en: 'Letters of the Qaida' },
      lessons: [
        lettersLesson({ fa: 'از الف تا خ', ps: 'له الف تر خ', en: 'Alif to Kha' }, 21, 'ابتثجحخ', [
          letterChart(QAIDA_LETTERS),
          lettersAloud(QAIDA_LETTERS),
        ]),
        lettersLesson({ fa: 'از د تا ش', ps: 'له د تر ش', en: 'Dal to Shin' }, 18, 'دذرزسش'),
        lettersLesson({ fa: 'از ص تا ق', ps: 'له ص تر ق', en: 'Sad to Qaf' }, 24, 'صضطظعغفق'),
        lettersLesson({ fa: 'از ک تا ی', ps: 'له ک تر ي', en: 'Kaf to Ya' }, 24, 'كلمنوهءي'),
      ],
    },
    {
      titles: { fa: 'حرکت‌ها', ps: 'حرکتونه', en: 'Short vowels' },
      lessons: [
        vowelLesson({ fa: 'زبر', ps: 'زور', en: 'Fatha' }, 20, FATHA),
        vowelLesson({ fa: 'زیر', ps: 'زېر', en: 'Kasra' }, 20, KASRA),
        vowelLesson({ fa: 'پیش', ps: 'پېښ', en: 'Damma' }, 20, DAMMA),
      ],
    },
  ],
};
