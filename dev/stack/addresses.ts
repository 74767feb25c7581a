import firebaseConfig from '../../firebase.json';

const { auth, firestore, functions, hub } = firebaseConfig.emulators;

/** With the `demo-` prefix, the Firebase CLI never looks for a real project. */
export const PROJECT_ID = 'demo-sabaqabad';

export const LOOPBACK = '127.0.0.1';

export const PORTS = {
  app: 8081,
  devServer: 8090,
  smtp: 2525,
  firestore: firestore.port,
  auth: auth.port,
  functions: functions.port,
  emulatorHub: hub.port,
};

export const originOf = (service: keyof typeof PORTS, host = LOOPBACK): string =>
  `http://${host}:${PORTS[service]}`;
