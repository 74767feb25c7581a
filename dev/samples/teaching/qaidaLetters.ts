import type { Term } from '../plan';

const letter = (name: string, text: string, spoken: string): Term => ({
  name: `qaida-${name}`,
  text,
  spoken,
});

/** The letters of the Qaida, the primer for reading the Quran, with their Arabic names. */
export const QAIDA_LETTERS = [
  letter('alif', 'ا', 'أَلِف'),
  letter('ba', 'ب', 'بَاء'),
  letter('ta', 'ت', 'تَاء'),
  letter('tha', 'ث', 'ثَاء'),
  letter('jim', 'ج', 'جِيم'),
  letter('hha', 'ح', 'حَاء'),
  letter('kha', 'خ', 'خَاء'),
  letter('dal', 'د', 'دَال'),
  letter('dhal', 'ذ', 'ذَال'),
  letter('ra', 'ر', 'رَاء'),
  letter('zay', 'ز', 'زَاي'),
  letter('sin', 'س', 'سِين'),
  letter('shin', 'ش', 'شِين'),
  letter('sad', 'ص', 'صَاد'),
  letter('dad', 'ض', 'ضَاد'),
  letter('tta', 'ط', 'طَاء'),
  letter('zza', 'ظ', 'ظَاء'),
  letter('ayn', 'ع', 'عَيْن'),
  letter('ghayn', 'غ', 'غَيْن'),
  letter('fa', 'ف', 'فَاء'),
  letter('qaf', 'ق', 'قَاف'),
  letter('kaf', 'ك', 'كَاف'),
  letter('lam', 'ل', 'لَام'),
  letter('mim', 'م', 'مِيم'),
  letter('nun', 'ن', 'نُون'),
  letter('waw', 'و', 'وَاو'),
  letter('ha', 'ه', 'هَاء'),
  letter('hamza', 'ء', 'هَمْزَة'),
  letter('ya', 'ي', 'يَاء'),
];

export const qaidaLetters = (texts: string): Term[] =>
  QAIDA_LETTERS.filter(({ text }) => texts.includes(text));
