import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { sync } from '@/services/account/sync';
import { refusalOf } from '@/services/backend';
import { useLearnerStore, type LearnerState } from '@/store/learnerStore';

import { useServices } from './useServices';

import type { Keep } from '@/domain/calls';

const SYNC_KEY = 'sync';

const accountIdOf = ({ learner }: LearnerState) =>
  learner?.profile.authSubject ?? learner?.upgradingTo;

const useSyncOptions = () => {
  const services = useServices();
  const profileId = useLearnerStore(state => state.learner?.profile.id);
  const accountId = useLearnerStore(accountIdOf);
  return queryOptions({
    queryKey: [SYNC_KEY, profileId, accountId],
    queryFn: () => sync(services),
    enabled: Boolean(accountId),
    // With data in hand, a request made during a run starts another instead of joining it.
    initialData: null,
    gcTime: 0,
    retry: (_, error) => !refusalOf(error),
  });
};

export const useRequestSync = (): (() => void) => {
  const client = useQueryClient();
  return useCallback(() => void client.invalidateQueries({ queryKey: [SYNC_KEY] }), [client]);
};

/** Syncs at launch, on foreground, on reconnect, after a profile edit and on request. */
export const useBackgroundSync = (): void => {
  useQuery({ ...useSyncOptions(), notifyOnChangeProps: [] });

  const requestSync = useRequestSync();
  const unsentEdits = useLearnerStore(state => state.learner?.unsentEdits);
  useEffect(() => {
    if (unsentEdits && Object.keys(unsentEdits).length > 0) requestSync();
  }, [requestSync, unsentEdits]);
};

/** What the last sync needs from the learner. */
export const useSyncNeeds = () => {
  const { data, error } = useQuery({ ...useSyncOptions(), enabled: false });
  const reason = refusalOf(error)?.reason;
  const needsSignIn = reason === 'signedOut' || reason === 'accountGone';
  return { needsSignIn, choice: needsSignIn ? null : data };
};

/** Finishes a guest's upgrade with their answer to which record to keep. */
export const useKeepRecord = () => {
  const services = useServices();
  return useMutation({
    mutationFn: (keep: Keep) => sync(services, keep),
    onError: useRequestSync(),
  });
};

const isAllSaved = ({ learner, records }: LearnerState) =>
  learner?.upgradingTo === null &&
  Object.keys(learner.unsentEdits).length === 0 &&
  ![...records.values()].some(record => record.dirty);

/** Null for a guest, whose work goes nowhere. */
export const useSyncStatus = () =>
  useLearnerStore(state => {
    if (!accountIdOf(state)) return null;
    return isAllSaved(state) ? 'saved' : 'waiting';
  });
