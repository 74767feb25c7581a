import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/calls';

import { authPersistence } from './authPersistence';

export const createClients = (options: FirebaseOptions) => {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    // The lite client fails when offline, where the full one answers with an empty list.
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
};

export type FirebaseClients = ReturnType<typeof createClients>;
