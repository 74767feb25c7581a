import { randomUUID } from 'node:crypto';

import { gameSchema, keepValid, outlineSchema } from '@/domain/catalog';
import { buildCurriculum, type Step } from '@/domain/curriculum';
import { recordAttempt, recordViewing } from '@/domain/learning';
import { startProgress } from '@/domain/progress';

import { callFunction } from './callFunction';
import { signIn } from './signIn';
import { sampleCatalog } from '../samples/catalog';

import type { CallRequest } from '@/domain/calls';
import type { Firestore } from 'firebase-admin/firestore';

export const DEMO_PHONE = '+93700000001';

const COMPLETED_LESSONS = 3;

const completeLesson = (profileId: string, { lesson, courseSlug }: Step, score: number) => {
  const now = Date.now();
  const { id: lessonId, durationSec } = lesson;
  const lessonGames = keepValid(gameSchema, sampleCatalog.games).filter(
    game => game.lessonId === lessonId
  );
  const watched = recordViewing(
    startProgress({ profileId, lessonId, courseSlug }, now),
    { positionSec: durationSec, watchedSec: durationSec, durationSec },
    now
  );
  return lessonGames.reduce(
    (record, game) => recordAttempt(record, { game, score, lessonGames }, now),
    watched
  );
};

/** Goes the way of a guest who creates an account. One kept from an earlier run is left as it is. */
export const seedDemoLearner = async (db: Firestore): Promise<void> => {
  const kept = await db.collection('profiles').where('phone', '==', DEMO_PHONE).get();
  if (!kept.empty) return;

  const guestId = randomUUID();
  const { steps } = buildCurriculum(outlineSchema.parse(sampleCatalog)).courses.dari;
  const claim: CallRequest<'claimGuest'> = {
    guestId,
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
      .map((step, index) => completeLesson(guestId, step, 100 - 20 * index)),
  };
  const { idToken } = await signIn(DEMO_PHONE);
  await callFunction('claimGuest', claim, idToken);
};
