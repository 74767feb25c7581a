import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { LOOPBACK, PORTS, PROJECT_ID } from './addresses';

/** Points firebase-admin at the emulator, and stops it from looking for Google's credentials. */
export const ADMIN_EMULATOR_ENV = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** An emulator database, past the rules. Each `demo-` project id has a database of its own. */
export const adminFirestore = (projectId = PROJECT_ID): Firestore => {
  Object.assign(process.env, ADMIN_EMULATOR_ENV);
  return getFirestore(initializeApp({ projectId }, projectId));
};
