import { mergeRecords } from '@/domain/merge';
import { editableProfileSchema } from '@/domain/profile';
import { eraseLearner, readLearner, saveRecords } from '@/store/learnerStore';
import { openSession } from '@/store/sessionStore';

import { activeLearner } from './activeLearner';

import type { AccountServer } from '../backend';
import type { Keep, Standing } from '@/domain/calls';
import type { Profile } from '@/domain/profile';

/** The two records that a guest chooses between, when their number already has an account. */
export interface RecordChoice {
  server: Standing;
  guest: Standing;
}

/** Also covers whatever the guest learned while the claim was on its way. */
const carryWorkOver = async (guest: Profile, account: Profile) => {
  const { records: guestRecords } = await readLearner(guest);
  const { records } = activeLearner(account.id);
  return saveRecords(
    account,
    [...guestRecords.values()].map(record => ({
      ...mergeRecords(record, records.get(record.lessonId) ?? record),
      profileId: account.id,
      dirty: true,
    }))
  );
};

/**
 * Moves a verified guest into their account, or resolves to the choice that they must make first.
 * The guest stays whole until the server has confirmed, so a cut-off upgrade is simply run again.
 */
export const upgradeGuest = async (
  server: AccountServer,
  guestId: string,
  keep?: Keep
): Promise<RecordChoice | null> => {
  const { learner, records } = activeLearner(guestId);
  const reply = await server.claimGuest({
    guestId,
    profile: editableProfileSchema.parse(learner.profile),
    progress: [...records.values()],
    keep,
  });
  if (reply.status === 'choose') return reply;

  const guest = activeLearner(guestId).learner.profile;
  const isOpen = await openSession(reply.profile);
  const isCarried = reply.kept === 'server' || (await carryWorkOver(guest, reply.profile));
  if (isOpen && isCarried) await eraseLearner(guest);
  return null;
};
