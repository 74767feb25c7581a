import { z } from 'zod/v3';

import { UI_LANGUAGES } from './language';
import { PROVINCES } from './provinces';
import { readNumber, tidyText } from './typing';

export const NAME_LENGTH = { min: 2, max: 40 };
export const AGE_RANGE = { min: 9, max: 99 };

const displayName = z
  .string()
  .min(NAME_LENGTH.min)
  .max(NAME_LENGTH.max)
  .regex(/[^\s\u200c\u200d]/);
const age = z.number().int().min(AGE_RANGE.min).max(AGE_RANGE.max);
const provinceCode = z.string().refine(code => PROVINCES.some(province => province.code === code));
const uiLanguage = z.enum(UI_LANGUAGES);

export const preferencesSchema = z.object({ uiLanguage, audioMuted: z.boolean() });

/** The fields that a learner may change. All others are the server's. */
export const editableProfileSchema = preferencesSchema.extend({
  displayName: displayName.nullable(),
  age: age.nullable(),
  provinceCode: provinceCode.nullable(),
});

/** Times are milliseconds since 1970. */
export const profileSchema = editableProfileSchema.extend({
  id: z.string().min(1),
  authSubject: z.string().min(1).nullable(),
  isGuest: z.boolean(),
  phone: z.string().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

/** The profile form, from text as people type it. */
export const profileFormSchema = z.object({
  displayName: z.string().transform(tidyText).pipe(displayName),
  age: z.string().transform(readNumber).pipe(age),
  provinceCode,
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type EditableProfile = z.infer<typeof editableProfileSchema>;
export type Profile = z.infer<typeof profileSchema>;

/** The language is always set, so three fields decide. */
export const isProfileComplete = (profile: EditableProfile): boolean =>
  profile.displayName !== null && profile.age !== null && profile.provinceCode !== null;

/** A guest's profile when there is no phone; otherwise an account's, whose id is its Firebase uid. */
export const blankProfile = (
  { id, phone }: Pick<Profile, 'id' | 'phone'>,
  preferences: Preferences,
  now: number
): Profile => ({
  id,
  authSubject: phone === null ? null : id,
  isGuest: phone === null,
  phone,
  displayName: null,
  age: null,
  provinceCode: null,
  ...preferences,
  createdAt: now,
  updatedAt: now,
});
