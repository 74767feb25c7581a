import { useLearnerStore } from '@/store/learnerStore';

import { RefusedError } from '../backend';

/**
 * The learner's state as it is now. Work that waited on the network reads it again this way,
 * and stops if the phone has changed hands meanwhile.
 */
export const activeLearner = (profileId: string) => {
  const { learner, records } = useLearnerStore.getState();
  if (learner?.profile.id !== profileId) throw new RefusedError({ reason: 'signedOut' });
  return { learner, records };
};
