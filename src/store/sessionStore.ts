import { z } from 'zod/v3';
import { create } from 'zustand';

import {
  isProfileComplete,
  preferencesSchema,
  type Preferences,
  type Profile,
} from '@/domain/profile';

import {
  editProfile,
  eraseLearner,
  NOBODY,
  readLearner,
  saveLearner,
  useLearnerStore,
  type Learner,
} from './learnerStore';
import { readValue, writeValue } from './storage';

import type { UiLanguage } from '@/domain/language';

const KEY = 'session';
const storedSessionSchema = z.object({
  owner: z.object({ phone: z.string().nullable() }).nullable(),
  preferences: preferencesSchema,
});

interface SessionState {
  /** In force while nobody is signed in. A learner has their own. */
  devicePreferences: Preferences;
  /** What was picked on the way in, which wins over what the profile had. */
  picked: Partial<Preferences>;
  /** From entering with an incomplete profile until "Save" or "Later". */
  isSettingUp: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  devicePreferences: { uiLanguage: 'fa-AF', audioMuted: false },
  picked: {},
  isSettingUp: false,
}));

const saveSession = () => {
  const profile = useLearnerStore.getState().learner?.profile;
  return writeValue(KEY, {
    owner: profile ? { phone: profile.phone } : null,
    preferences: useSessionStore.getState().devicePreferences,
  } satisfies z.infer<typeof storedSessionSchema>);
};

export const restoreSession = async (deviceLanguage: () => UiLanguage): Promise<void> => {
  const stored = await readValue(KEY, storedSessionSchema);
  useSessionStore.setState({
    devicePreferences: stored?.preferences ?? { uiLanguage: deviceLanguage(), audioMuted: false },
  });
  const state = stored?.owner ? await readLearner(stored.owner) : NOBODY;
  useLearnerStore.setState(state.learner ? state : NOBODY);
};

export const changePreferences = (changes: Partial<Preferences>): void => {
  const isSignedOut = !useLearnerStore.getState().learner;
  useSessionStore.setState(({ devicePreferences, picked }) => ({
    devicePreferences: { ...devicePreferences, ...changes },
    picked: isSignedOut ? { ...picked, ...changes } : picked,
  }));
  editProfile(changes);
  void saveSession();
};

/**
 * Hands the app to a learner, with whatever the device has kept for them. A guest who was here
 * before gets their own profile back. Resolves to whether the change is on disk.
 */
export const openSession = async (profile: Profile): Promise<boolean> => {
  const stored = await readLearner(profile);
  const isOfDeletedAccount =
    !profile.isGuest && stored.learner && stored.learner.profile.id !== profile.id;
  if (isOfDeletedAccount) await eraseLearner(profile);

  const kept = isOfDeletedAccount ? NOBODY : stored;
  const learner: Learner = kept.learner ?? {
    profile,
    unsentEdits: {},
    pulledUpTo: 0,
    upgradingTo: null,
  };
  const freshest = profile.isGuest ? learner.profile : { ...profile, ...learner.unsentEdits };
  const { picked } = useSessionStore.getState();

  useSessionStore.setState({ picked: {}, isSettingUp: !isProfileComplete(freshest) });
  useLearnerStore.setState({ learner, records: kept.records });
  const saving = saveLearner({ ...learner, profile: freshest });
  editProfile(picked);
  return (await saving) && saveSession();
};

export const finishSetup = (): void => useSessionStore.setState({ isSettingUp: false });

/** Hides the learner's data until they return. Welcome stays in their language. */
export const closeSession = (): Promise<boolean> => {
  const profile = useLearnerStore.getState().learner?.profile;
  if (profile) useSessionStore.setState({ devicePreferences: preferencesSchema.parse(profile) });
  useLearnerStore.setState(NOBODY);
  return saveSession();
};
