import once from 'lodash/once';

import { createAccountServer } from './accountServer';
import { createCatalogServer } from './catalogServer';
import { createClients, type FirebaseClients } from './clients';
import { createSignInServer } from './signInServer';

import type { Backend } from '../backend';
import type { FirebaseOptions } from 'firebase/app';

export const createBackend = (clients: FirebaseClients): Backend => ({
  ...createCatalogServer(clients),
  ...createSignInServer(clients),
  account: uid => createAccountServer(clients, uid),
});

export const openBackend = once((options: FirebaseOptions) =>
  createBackend(createClients(options))
);
