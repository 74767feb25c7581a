import { randomInt, randomUUID } from 'node:crypto';

import { PORTS } from '../../../dev/stack/addresses';
import { adminFirestore, callFunction, signIn } from '../../support/emulator';

export const SERVER = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

export const newNumber = () => `+9379${randomInt(1e6, 1e7)}`;

/** An account with a complete profile and these records, made through the real callables. */
export const createAccount = async (progress = []) => {
  const number = newNumber();
  const { idToken } = await signIn(number);
  const profile = {
    displayName: 'Holder',
    age: 30,
    provinceCode: 'AF-HER',
    uiLanguage: 'en',
    audioMuted: false,
  };
  await callFunction('claimGuest', { guestId: randomUUID(), profile, progress }, idToken);
  return number;
};

/** What the server holds for a number, with its records by lesson id. */
export const onServer = async number => {
  const [account] = (
    await adminFirestore().collection('profiles').where('phone', '==', number).get()
  ).docs;
  if (!account) return null;
  const { docs } = await account.ref.collection('progress').get();
  return {
    profile: account.data(),
    records: Object.fromEntries(docs.map(doc => [doc.id, doc.data()])),
  };
};

/** The server does the call's work, but the reply never arrives. */
export const loseReplies = (page, callable, times = 1) =>
  page.route(
    `**/${callable}`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times }
  );
