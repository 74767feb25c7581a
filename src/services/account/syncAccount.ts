import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';

import { MAX_RECORDS_PER_MERGE } from '@/domain/calls';
import { reconcile } from '@/domain/reconcile';
import { hasEdits, saveLearner, saveRecords } from '@/store/learnerStore';

import { activeLearner } from './activeLearner';

import type { AccountServer } from '../backend';

const pushProgress = async (server: AccountServer, uid: string) => {
  const dirty = [...activeLearner(uid).records.values()].filter(record => record.dirty);
  for (const batch of chunk(dirty, MAX_RECORDS_PER_MERGE)) {
    const merged = await server.mergeProgress(batch);
    const { learner, records } = activeLearner(uid);
    const sent = new Set(batch);
    await saveRecords(
      learner.profile,
      merged.map(copy => {
        const local = records.get(copy.lessonId);
        const wasEditedInFlight = local && !sent.has(local);
        return reconcile(copy, wasEditedInFlight ? local : undefined);
      })
    );
  }
};

const pushProfile = async (server: AccountServer, uid: string) => {
  const sent = activeLearner(uid).learner.unsentEdits;
  if (!hasEdits(sent)) return;
  await server.updateProfile(sent);
  const { learner } = activeLearner(uid);
  if (learner.unsentEdits === sent) await saveLearner({ ...learner, unsentEdits: {} });
};

const pull = async (server: AccountServer, uid: string) => {
  const { profile: serverProfile, progressSyncedAt } = await server.fetchProfile();
  const { learner } = activeLearner(uid);
  const profile = { ...serverProfile, ...learner.unsentEdits };
  if (!isEqual(profile, learner.profile)) await saveLearner({ ...learner, profile });
  if (progressSyncedAt <= learner.pulledUpTo) return;

  const changed = await server.fetchProgressAfter(learner.pulledUpTo);
  const { records } = activeLearner(uid);
  const isOnDisk = await saveRecords(
    profile,
    changed.map(copy => reconcile(copy, records.get(copy.lessonId)))
  );
  if (isOnDisk) await saveLearner({ ...activeLearner(uid).learner, pulledUpTo: progressSyncedAt });
};

/** Brings the device and the server level. It can stop at any step and be run again. */
export const syncAccount = async (server: AccountServer, uid: string): Promise<void> => {
  await pushProgress(server, uid);
  await pull(server, uid);
  await pushProfile(server, uid);
  // A merge may have completed a lesson that neither phone had completed alone.
  await pushProgress(server, uid);
};
