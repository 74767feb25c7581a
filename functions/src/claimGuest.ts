import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { CALLS, keepSchema, type CallReply, type CallRequest, type Standing } from '@/domain/calls';
import { isProfileComplete, type EditableProfile, type Profile } from '@/domain/profile';
import { isCompleted, type ProgressRecords } from '@/domain/progress';
import { totalScore } from '@/domain/totals';

import { profileRef, requireProfile } from './accounts/profileDocument';
import { requireData, requireUid } from './calls/request';
import { requireRoomFor, uploadBoundsSchema } from './progress/bounds';
import { byLesson, progressCollection, recordsIn } from './progress/progressDocuments';
import { receiveRecords } from './progress/receiveRecords';
import { storeInChunks } from './progress/storeRecords';
import { RUNTIME } from './settings';

type Claim = CallRequest<'claimGuest'>;
type Reply = CallReply<'claimGuest'>;

const standingOf = (records: ProgressRecords): Standing => ({
  lessons: [...records.values()].filter(isCompleted).length,
  score: totalScore(records),
});

const adoptProfile = (transaction: Transaction, account: Profile, guest: EditableProfile) => {
  const setFields = Object.fromEntries(Object.entries(guest).filter(([, value]) => value !== null));
  const now = Date.now();
  transaction.update(profileRef(account.id), {
    ...setFields,
    updatedAt: Timestamp.fromMillis(now),
  });
  return { ...account, ...setFields, updatedAt: now };
};

/** Decides whose records stay and notes it, so that a retry does not ask again. */
const decideClaim = (uid: string, claim: Claim) =>
  getFirestore().runTransaction(async (transaction): Promise<Reply> => {
    const { profile } = await requireProfile(transaction, uid);
    const noteRef = profileRef(uid).collection('guestClaims').doc(claim.guestId);
    const noted = keepSchema.optional().parse((await transaction.get(noteRef)).get('kept'));
    // After a lost reply the learner may choose to keep the guest's work after all.
    const changedMind = noted === 'server' && claim.keep === 'higher';
    if (noted && !changedMind) return { status: 'claimed', kept: noted, profile };

    const server = recordsIn((await transaction.get(progressCollection(uid))).docs);
    const guest = byLesson(claim.progress);
    const isNewAccount = !isProfileComplete(profile) && server.size === 0;
    const kept = isNewAccount ? 'higher' : claim.keep;
    if (!kept) return { status: 'choose', server: standingOf(server), guest: standingOf(guest) };
    if (kept === 'higher') requireRoomFor(new Set([...server.keys(), ...guest.keys()]).size);

    transaction.set(noteRef, { kept });
    return {
      status: 'claimed',
      kept,
      profile: isNewAccount ? adoptProfile(transaction, profile, claim.profile) : profile,
    };
  });

export const claimGuest = onCall(RUNTIME, async (request): Promise<Reply> => {
  const uid = requireUid(request);
  requireData(request, uploadBoundsSchema);
  const claim = requireData(request, CALLS.claimGuest.request);
  const progress = receiveRecords(uid, claim.progress);

  const reply = await decideClaim(uid, { ...claim, progress });
  if (reply.status === 'claimed' && reply.kept === 'higher') await storeInChunks(uid, progress);
  return reply;
});
