import { randomUUID } from 'node:crypto';

import { callFunction } from './callFunction';
import { signIn } from './signIn';
import { completedRecord, sampleCurriculum } from '../samples/sampleProgress';

import type { CallRequest } from '@/domain/calls';
import type { Firestore } from 'firebase-admin/firestore';

export const DEMO_PHONE = '+93700000001';

const COMPLETED_LESSONS = 3;

/** Goes the way of a guest who creates an account. One kept from an earlier run is left as it is. */
export const seedDemoLearner = async (db: Firestore): Promise<void> => {
  const kept = await db.collection('profiles').where('phone', '==', DEMO_PHONE).get();
  if (!kept.empty) return;

  const { steps } = sampleCurriculum.courses.dari;
  const claim: CallRequest<'claimGuest'> = {
    guestId: randomUUID(),
    profile: {
      displayName: 'مریم',
      age: 24,
      provinceCode: 'AF-BAM',
      uiLanguage: 'fa-AF',
      audioMuted: false,
    },
    progress: steps
      .slice(0, COMPLETED_LESSONS)
      // Three stars, then two, then one.
      .map((step, index) => completedRecord(step, 100 - 20 * index)),
  };
  const { idToken } = await signIn(DEMO_PHONE);
  await callFunction('claimGuest', claim, idToken);
};
