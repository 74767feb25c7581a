import pLimit from 'p-limit';

import { useLearnerStore } from '@/store/learnerStore';

import { ignoreAccountGone } from '../backend';
import { activeLearner } from './activeLearner';
import { eraseFromDevice } from './leave';
import { syncAccount } from './syncAccount';
import { upgradeGuest, type RecordChoice } from './upgradeGuest';

import type { Services } from '../services';
import type { Keep } from '@/domain/calls';

const oneAtATime = pLimit(1);

const continueUpgrade = async ({ connect }: Services, keep?: Keep) => {
  const { learner } = useLearnerStore.getState();
  if (!learner?.upgradingTo) return null;
  return upgradeGuest((await connect()).account(learner.upgradingTo), learner.profile.id, keep);
};

const syncSignedIn = async (services: Services) => {
  const uid = useLearnerStore.getState().learner?.profile.authSubject;
  if (!uid) return;
  const server = (await services.connect()).account(uid);
  try {
    await syncAccount(server, uid);
  } catch (error) {
    ignoreAccountGone(error);
    // Finishes the deletion, in case it was cut off. The device is cleared either way.
    await server.deleteAccount().catch(() => undefined);
    await eraseFromDevice(services, activeLearner(uid).learner.profile);
  }
};

/**
 * Does whatever the current learner has waiting for the server. Resolves to a choice if a guest's
 * upgrade needs one; `keep` is the answer.
 */
export const sync = (services: Services, keep?: Keep): Promise<RecordChoice | null> =>
  oneAtATime(async () => {
    const choice = await continueUpgrade(services, keep);
    await syncSignedIn(services);
    return choice;
  });
