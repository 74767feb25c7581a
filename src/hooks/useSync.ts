import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { sync } from '@/services/account/sync';
import { refusalOf } from '@/services/backend';
import { selectAccountId, selectIsAllSent } from '@/store/accountSelectors';
import { hasEdits, useLearnerStore } from '@/store/learnerStore';
import { whenIdle } from '@/utils/whenIdle';

import { useServices } from './useServices';

import type { Keep } from '@/domain/calls';

const SYNC_KEY = 'sync';

const useSyncOptions = () => {
  const services = useServices();
  const profileId = useLearnerStore(state => state.learner?.profile.id);
  const accountId = useLearnerStore(selectAccountId);
  return queryOptions({
    queryKey: [SYNC_KEY, profileId, accountId],
    queryFn: () => whenIdle().then(() => sync(services)),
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
    if (unsentEdits && hasEdits(unsentEdits)) requestSync();
  }, [requestSync, unsentEdits]);
};

/** How the last try to sync went, and what it needs from the learner. */
export const useLastSync = () => {
  const { data, failureReason } = useQuery({ ...useSyncOptions(), enabled: false });
  const reason = refusalOf(failureReason)?.reason;
  const needsSignIn = reason === 'signedOut' || reason === 'accountGone';
  return { hasFailed: failureReason !== null, needsSignIn, choice: needsSignIn ? null : data };
};

/** Finishes a guest's upgrade with their answer to which record to keep. */
export const useKeepRecord = () => {
  const services = useServices();
  return useMutation({
    mutationFn: (keep: Keep) => sync(services, keep),
    onError: useRequestSync(),
  });
};

/** Null for a guest, whose work goes nowhere. */
export const useSyncStatus = () => {
  const accountId = useLearnerStore(selectAccountId);
  const isAllSent = useLearnerStore(selectIsAllSent);
  const { hasFailed } = useLastSync();
  if (!accountId) return null;
  return isAllSent && !hasFailed ? 'saved' : 'waiting';
};
