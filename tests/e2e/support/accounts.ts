import { PORTS } from '../../../dev/stack/addresses';
import { createAccountFrom } from '../../../dev/stack/createAccount';
import { adminFirestore } from '../../support/emulator';

export const SERVER = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

/** An account with a complete profile and these records. */
export const createAccount = (progress = []) =>
  createAccountFrom({
    profile: {
      displayName: 'Holder',
      age: 30,
      provinceCode: 'AF-HER',
      uiLanguage: 'en',
      audioMuted: false,
    },
    progress,
  });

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
