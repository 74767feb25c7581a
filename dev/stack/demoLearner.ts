import { createAccountFrom } from './createAccount';
import { completedRecord, sampleCurriculum } from '../samples/sampleProgress';

import type { Firestore } from 'firebase-admin/firestore';

export const DEMO_PHONE = '+93700000001';

const COMPLETED_LESSONS = 3;

/** One kept from an earlier run is left as it is. */
export const seedDemoLearner = async (db: Firestore): Promise<void> => {
  const kept = await db.collection('profiles').where('phone', '==', DEMO_PHONE).get();
  if (!kept.empty) return;

  const { steps } = sampleCurriculum.courses.dari;
  await createAccountFrom(
    {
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
    },
    DEMO_PHONE
  );
};
