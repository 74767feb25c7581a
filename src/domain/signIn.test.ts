import { codeSchema, phoneSchema } from './signIn';

test.each([
  '0701234567',
  '701234567',
  '+93 70 123 4567',
  '0093-701234567',
  '+93 (0)70 123 4567',
  '۰۷۰۱۲۳۴۵۶۷',
  '٠٧٠١٢٣٤٥٦٧',
  '93701234567',
  '070\u00a0123\u20114567',
])('typing %p, or pasting it with direction marks, gives +93701234567', typed => {
  expect(phoneSchema.parse(typed)).toBe('+93701234567');
  expect(phoneSchema.parse(`\u202a\u200e${typed}\u202c\u200f`)).toBe('+93701234567');
});

test.each([
  ['+9370123456', 'tooShort'],
  ['070123456', 'tooShort'],
  ['', 'tooShort'],
  ['07012345678', 'tooLong'],
  ['7'.repeat(1000), 'tooLong'],
  ['+989121234567', 'notAfghan'],
  ['00989121234567', 'notAfghan'],
  ['07O1234567', 'notDigits'],
  ['0701234567\nBcc: x', 'notDigits'],
])('typing a bad number (%#) names the cause', (typed, fault) => {
  expect(phoneSchema.safeParse(typed).error.issues.map(issue => issue.message)).toEqual([fault]);
});

test.each(['۰۱۲ ۳۴۵', '012-345', '\u200e012345\n'])('typing the code %p gives 012345', typed => {
  expect(codeSchema.parse(typed)).toBe('012345');
});

test.each(['12345', '1234567', '12345a'])('typing the code %p is refused', typed => {
  expect(codeSchema.safeParse(typed).success).toBe(false);
});
