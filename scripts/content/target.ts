import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { createMediaStore, type MediaStore } from '@/services/media/mediaStore';

import { loadSettings } from '../export/settings';

const SETTING_OF_FLAG = {
  project: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  media: 'EXPO_PUBLIC_MEDIA_BASE_URL',
};

const flagOrSetting = (flag: keyof typeof SETTING_OF_FLAG) => {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, media: { type: 'string' } },
  });
  const setting = SETTING_OF_FLAG[flag];
  const value = values[flag] ?? loadSettings()[setting];
  if (!value) throw new Error(`Pass --${flag}, or set ${setting} in .env.`);
  return value;
};

/** Uses application default credentials, or the emulator that FIRESTORE_EMULATOR_HOST names. */
export const openDatabase = (): Firestore =>
  getFirestore(initializeApp({ projectId: flagOrSetting('project') }));

export const openMediaStore = (): MediaStore => createMediaStore(flagOrSetting('media'));
