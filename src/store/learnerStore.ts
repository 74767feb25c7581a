import { z } from 'zod/v3';
import { create } from 'zustand';

import {
  editableProfileSchema,
  profileSchema,
  type EditableProfile,
  type Profile,
} from '@/domain/profile';
import { localProgressSchema, type LocalProgress } from '@/domain/progress';

import { readAll, readValue, removeAll, writeValue } from './storage';

const learnerSchema = z.object({
  profile: profileSchema,
  /** Edits that the server has yet to receive. */
  unsentEdits: editableProfileSchema.partial(),
  /** The server's write time up to which progress has been pulled. */
  pulledUpTo: z.number(),
  /** The account that a guest has verified, until the server confirms that it has their work. */
  upgradingTo: z.string().nullable(),
});

export type Learner = z.infer<typeof learnerSchema>;

export const hasEdits = (edits: Learner['unsentEdits']): boolean => Object.keys(edits).length > 0;

/** All that the device keeps for one learner. */
export interface LearnerState {
  learner: Learner | null;
  records: ReadonlyMap<string, LocalProgress>;
}

export const NOBODY: LearnerState = { learner: null, records: new Map() };

/** The learner who is using the app. Anyone else's data stays on disk, unseen. */
export const useLearnerStore = create<LearnerState>(() => NOBODY);

/**
 * Learners are kept by phone number, not by id. So a guest's work is found even if their profile
 * is damaged, and a deleted account's leftovers are met when its number signs in again.
 */
export type Owner = Pick<Profile, 'phone'>;

export const folderOf = ({ phone }: Owner): string => `learner/${phone ?? 'guest'}/`;
const profileKey = (owner: Owner) => `${folderOf(owner)}profile`;
const progressPrefix = (owner: Owner) => `${folderOf(owner)}progress/`;

export const readLearner = async (owner: Owner): Promise<LearnerState> => {
  const [stored, progress] = await Promise.all([
    readValue(profileKey(owner), learnerSchema),
    readAll(progressPrefix(owner), localProgressSchema),
  ]);
  const records = new Map(progress.values.map(record => [record.lessonId, record]));
  if (!stored || progress.isWhole) return { learner: stored ?? null, records };

  // The server may have a copy of what was damaged.
  const learner = { ...stored, pulledUpTo: 0 };
  await writeValue(profileKey(owner), learner);
  return { learner, records };
};

export const eraseLearner = (owner: Owner): Promise<boolean> => removeAll(folderOf(owner));

export const saveLearner = (learner: Learner): Promise<boolean> => {
  useLearnerStore.setState({ learner });
  return writeValue(profileKey(learner.profile), learner);
};

/** Each record has a key of its own, so saving one costs the same however many there are. */
export const saveRecords = async (
  owner: Owner,
  changed: readonly LocalProgress[]
): Promise<boolean> => {
  const records = new Map(useLearnerStore.getState().records);
  for (const record of changed) records.set(record.lessonId, record);
  useLearnerStore.setState({ records });

  const writes = changed.map(record => writeValue(progressPrefix(owner) + record.lessonId, record));
  return (await Promise.all(writes)).every(Boolean);
};

/** Only fields that really change are sent, so an edit made on another phone is not undone. */
export const editProfile = (edits: Partial<EditableProfile>): void => {
  const { learner } = useLearnerStore.getState();
  if (!learner) return;
  const before: Record<string, unknown> = learner.profile;
  const changed = Object.entries(edits).filter(([field, value]) => value !== before[field]);
  if (changed.length === 0) return;

  void saveLearner({
    ...learner,
    profile: { ...learner.profile, ...edits, updatedAt: Date.now() },
    unsentEdits: { ...learner.unsentEdits, ...Object.fromEntries(changed) },
  });
};
