import { randomUUID } from 'expo-crypto';

import { blankProfile, preferencesSchema } from '@/domain/profile';
import { saveLearner, useLearnerStore } from '@/store/learnerStore';
import { openSession, useSessionStore } from '@/store/sessionStore';
import { withDeadline } from '@/utils/deadline';

import { dropSignIn, eraseFromDevice, leaveDevice } from './leave';
import { sync } from './sync';
import { ignoreAccountGone } from '../backend';

import type { Services } from '../services';

const LAST_SYNC_MS = 5000;

const currentPreferences = () =>
  preferencesSchema.parse(
    useLearnerStore.getState().learner?.profile ?? useSessionStore.getState().devicePreferences
  );

export const enterAsGuest = async (): Promise<void> => {
  await openSession(
    blankProfile({ id: randomUUID(), phone: null }, currentPreferences(), Date.now())
  );
};

/** A guest stays a guest here; sync moves them into the account. */
export const signIn = async (services: Services, phone: string, code: string): Promise<void> => {
  const askerId = useLearnerStore.getState().learner?.profile.id;
  const backend = await services.connect();
  const profile = await backend.signIn({ phone, code, preferences: currentPreferences() });

  const { learner } = useLearnerStore.getState();
  const hasChangedHands = learner?.profile.id !== askerId;
  if (hasChangedHands) dropSignIn(services);
  else if (learner?.profile.isGuest) await saveLearner({ ...learner, upgradingTo: profile.id });
  else await openSession(profile);
};

/** For a guest who, asked which record to keep, would rather stay a guest. */
export const abandonUpgrade = (services: Services): void => {
  const { learner } = useLearnerStore.getState();
  if (!learner?.upgradingTo) return;
  void saveLearner({ ...learner, upgradingTo: null });
  dropSignIn(services);
};

export const logOut = async (services: Services): Promise<void> => {
  // Whatever does not get through stays on the device, and syncs when the learner returns.
  await withDeadline(sync(services), LAST_SYNC_MS).catch(() => undefined);
  await leaveDevice(services);
};

/** The device is cleared only once the server has confirmed. A guest has nothing there. */
export const deleteAccount = async (services: Services): Promise<void> => {
  // An upgrade that was cut off may have put the guest's data on the server already.
  if (useLearnerStore.getState().learner?.upgradingTo)
    await sync(services).catch(ignoreAccountGone);

  const profile = useLearnerStore.getState().learner?.profile;
  if (!profile) return;
  if (profile.authSubject) {
    const backend = await services.connect();
    await backend.account(profile.authSubject).deleteAccount().catch(ignoreAccountGone);
  }
  await eraseFromDevice(services, profile);
};
