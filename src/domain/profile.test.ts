import { profileFormSchema } from './profile';

const { age, displayName } = profileFormSchema.shape;

test.each(['۱۲', '١٢', ' 12 ', '\u200f۱۲\u200e', '012'])('typing the age %p gives 12', typed => {
  expect(age.parse(typed)).toBe(12);
});

test.each(['8', '100', '12.5', '۱۲٫۵', '', '1 2', '1e1', '0x10', '-12'])(
  'typing the age %p is refused',
  typed => {
    expect(age.safeParse(typed).success).toBe(false);
  }
);

test.each(['گل\u200cمکی', '<b>A</b> %{n}', 'x'.repeat(40)])(
  'typing the name %p keeps it as typed',
  typed => {
    expect(displayName.parse(` ${typed}\u200f `)).toBe(typed);
  }
);

test.each(['', '   ', 'A', '\u200c\u200c', '\u200f\u200f', 'x'.repeat(41)])(
  'typing the name %p is refused',
  typed => {
    expect(displayName.safeParse(typed).success).toBe(false);
  }
);
