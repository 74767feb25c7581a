import { randomUUID } from 'node:crypto';

import { startProgress, type Progress } from '@/domain/progress';
import { profilePath, progressPath } from '@/domain/serverDocuments';

import { randomPhone } from '../../../dev/stack/createAccount';
import { adminFirestore, callFunction, signIn } from '../../support/emulator';

export const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

export const record = (lessonId: string, changes: Partial<Progress> = {}): Progress => ({
  ...startProgress({ profileId: 'on-the-device', lessonId, courseSlug: 'dari' }, 1000),
  ...changes,
});

export const completed = (lessonId: string, bestScore: number) =>
  record(lessonId, { state: 'completed', bestScore });

export const manyRecords = (length: number) =>
  Array.from({ length }, (_, index) => completed(`lesson-${index}`, 80));

export const GUEST_PROFILE = {
  displayName: 'گل‌مکی',
  age: 12,
  provinceCode: 'AF-KAB',
  uiLanguage: 'ps',
  audioMuted: true,
};

export const guestWith = (progress: Progress[]) => ({
  guestId: randomUUID(),
  profile: GUEST_PROFILE,
  progress,
});

/** One phone, signed in on the shared emulators. */
export const signInLearner = async (phone = randomPhone()) => {
  const { uid, idToken } = await signIn(phone);
  const profile = adminFirestore().doc(profilePath(uid));
  const progress = adminFirestore().collection(progressPath(uid));
  return {
    phone,
    uid,
    idToken,
    profile,
    progress,
    merge: (...records: unknown[]) => callFunction('mergeProgress', { progress: records }, idToken),
    claim: (claim: unknown) => callFunction('claimGuest', claim, idToken),
    deleteAccount: () => callFunction('deleteAccount', {}, idToken),
    storedScores: async () =>
      Object.fromEntries((await progress.get()).docs.map(doc => [doc.id, doc.get('bestScore')])),
    /** When each of the account's documents was last written, by path. */
    writeTimes: async () => {
      const lists = await Promise.all((await profile.listCollections()).map(list => list.get()));
      const documents = [await profile.get(), ...lists.flatMap(list => list.docs)];
      return Object.fromEntries(
        documents.filter(doc => doc.exists).map(doc => [doc.ref.path, doc.updateTime?.valueOf()])
      );
    },
  };
};
