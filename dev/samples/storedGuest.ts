import { randomUUID } from 'node:crypto';

import { blankProfile, type Profile } from '@/domain/profile';

import type { Progress } from '@/domain/progress';

const entry = (name: string, data: unknown) => ({
  name,
  value: JSON.stringify({ version: 1, data }),
});

export interface GuestSetup {
  profile?: Partial<Profile>;
  records?: readonly Progress[];
}

/** A returning guest as browser storage, spelt out in format 1, which every release must open. */
export const storedGuest = ({ profile: fields, records = [] }: GuestSetup = {}) => {
  const preferences = { uiLanguage: 'en', audioMuted: false } as const;
  const profile = {
    ...blankProfile({ id: randomUUID(), phone: null }, preferences, Date.now()),
    displayName: 'Learner',
    age: 12,
    provinceCode: 'AF-KAB',
    ...fields,
  };
  return [
    entry('session', { owner: { phone: null }, preferences }),
    entry('learner/guest/profile', { profile, unsentEdits: {}, pulledUpTo: 0, upgradingTo: null }),
    ...records.map(record =>
      entry(`learner/guest/progress/${record.lessonId}`, {
        ...record,
        profileId: profile.id,
        dirty: true,
      })
    ),
  ];
};
