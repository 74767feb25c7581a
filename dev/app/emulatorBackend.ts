import { initializeApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createCatalogServer } from '@/services/firebase/catalogServer';
import { createClients } from '@/services/firebase/clients';
import { createBackend } from '@/services/firebase/firebaseBackend';

import { DEV_HOST } from './devHost';
import { overrides } from './overrides';
import { originOf, PORTS, PROJECT_ID } from '../stack/addresses';

import type { Backend } from '@/services/backend';

const clients = createClients({ projectId: PROJECT_ID, apiKey: 'the-emulators-take-any-key' });
connectAuthEmulator(clients.auth, originOf('auth', DEV_HOST), { disableWarnings: true });
connectFirestoreEmulator(clients.firestore, DEV_HOST, PORTS.firestore);
connectFunctionsEmulator(clients.functions, DEV_HOST, PORTS.functions);

const catalogOf = (projectId: string) => {
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(firestore, DEV_HOST, PORTS.firestore);
  return createCatalogServer({ ...clients, firestore });
};

/** The shipped backend, pointed at the emulators. */
export const emulatorBackend: Backend = {
  ...createBackend(clients),
  ...(overrides.catalogProjectId ? catalogOf(overrides.catalogProjectId) : {}),
};
