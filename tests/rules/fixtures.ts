import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { test as base } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
  setLogLevel,
  updateDoc,
  type Firestore,
} from 'firebase/firestore/lite';

import { LOOPBACK, PORTS } from '../../dev/stack/addresses';
import { ROOT_FOLDER } from '../../dev/stack/folders';
import { adminFirestore } from '../support/emulator';

export const CLIENTS = ['owner', 'stranger', 'signedOut'] as const;

export const readRules = () => readFile(`${ROOT_FOLDER}/firestore.rules`, 'utf8');

export const DOCUMENTS: Record<string, object> = {
  'catalog/revision': { revision: 'first' },
  'courses/live': { published: true },
  'courses/draft': { published: false },
  'units/live': { courseId: 'live' },
  'lessons/live': { published: true },
  'lessons/draft': { published: false },
  'lessons/unmarked': { unitId: 'live' },
  'resources/live': { lessonId: 'live' },
  'resources/draft': { lessonId: 'draft' },
  'games/live': { lessonId: 'live' },
  'games/draft': { lessonId: 'draft' },
  'games/orphan': { lessonId: 'missing' },
  'gameItems/live': { gameId: 'live' },
  'gameItems/draft': { gameId: 'draft' },
  'profiles/owner': {
    id: 'owner',
    authSubject: 'owner',
    isGuest: false,
    phone: '+93701234567',
    displayName: 'Zahra',
    age: 30,
    provinceCode: null,
    uiLanguage: 'fa-AF',
    audioMuted: false,
    createdAt: new Date(1000),
    updatedAt: new Date(1000),
    progressSyncedAt: new Date(2000),
    formatVersion: 1,
  },
  'profiles/owner/progress/live': { bestScore: 60, syncedAt: new Date(2000) },
  'profiles/owner/guestClaims/guest': { kept: 'higher' },
  'phoneLinks/owner': { uid: 'owner' },
  'signIns/owner': { wrongCodes: 4 },
  'sendCounts/owner': { sent: 1 },
  'unknown/owner': { uid: 'owner' },
};

/** Any failure but the rules' refusal fails the test. */
export const isAllowed = (request: Promise<unknown>): Promise<boolean> =>
  request.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error))
  );

const connect = (projectId: string, client: (typeof CLIENTS)[number]) => {
  const db = getFirestore(initializeApp({ projectId }, `${projectId}-${client}`));
  const mockUserToken = client === 'signedOut' ? undefined : { sub: client };
  connectFirestoreEmulator(db, LOOPBACK, PORTS.firestore, { mockUserToken });
  return db;
};

const openProject = async () => {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const firestore = { host: LOOPBACK, port: PORTS.firestore, rules: await readRules() };
  await initializeTestEnvironment({ projectId, firestore });

  const admin = adminFirestore(projectId);
  await Promise.all(Object.entries(DOCUMENTS).map(([path, data]) => admin.doc(path).set(data)));

  return {
    admin,
    // The SDK that the app uses, so that these are the app's own requests.
    owner: connect(projectId, 'owner'),
    stranger: connect(projectId, 'stranger'),
    signedOut: connect(projectId, 'signedOut'),
    /** Tries all five operations on one of `DOCUMENTS`; `list` asks for its whole collection. */
    allowedOn: async (db: Firestore, path: string) => {
      const target = doc(db, path);
      const results = {
        get: await isAllowed(getDoc(target)),
        list: await isAllowed(getDocs(collection(db, target.parent.path))),
        update: await isAllowed(updateDoc(target, { audioMuted: true })),
        delete: await isAllowed(deleteDoc(target)),
      };
      await admin.doc(path).delete();
      const create = await isAllowed(setDoc(target, DOCUMENTS[path]));
      await admin.doc(path).set({ ...DOCUMENTS[path] });
      return Object.entries({ ...results, create }).flatMap(([name, ok]) => (ok ? [name] : []));
    },
  };
};

// The SDK warns of each refusal, and these tests ask for hundreds.
setLogLevel('silent');

/** Each test gets a project of its own that holds `DOCUMENTS` under firestore.rules. */
export const test = base.extend<{ project: Awaited<ReturnType<typeof openProject>> }>({
  project: async ({}, provide) => {
    const project = await openProject();
    await provide(project);
    await Promise.all(CLIENTS.map(client => deleteApp(project[client].app)));
  },
});
