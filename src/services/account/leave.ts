import { eraseLearner, useLearnerStore } from '@/store/learnerStore';
import { closeSession } from '@/store/sessionStore';

import { deleteAllDownloads } from '../downloads/downloadQueue';

import type { Services } from '../services';
import type { Profile } from '@/domain/profile';

/**
 * Nobody waits for this: on a dead network Firebase takes a minute to get to it. Should it fail,
 * the leftover sign-in is never used, since opening that account again takes a new code.
 */
export const dropSignIn = ({ connect }: Services): void => {
  connect()
    .then(backend => backend.signOut())
    .catch(() => undefined);
};

export const leaveDevice = async (services: Services): Promise<void> => {
  dropSignIn(services);
  await closeSession();
};

/** Removes the learner's profile, progress and the downloads from this device. */
export const eraseFromDevice = async (services: Services, profile: Profile): Promise<void> => {
  if (useLearnerStore.getState().learner?.profile.id === profile.id) await leaveDevice(services);
  await Promise.all([eraseLearner(profile), deleteAllDownloads(services)]);
};
