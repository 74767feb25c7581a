import { signInWithCustomToken, signOut } from 'firebase/auth';

import { withDeadline } from '@/utils/deadline';

import { callFunction } from './callFunction';

import type { SignInServer } from '../backend';
import type { FirebaseClients } from './clients';
import type { CallReply } from '@/domain/calls';

export const createSignInServer = ({ auth, functions }: FirebaseClients): SignInServer => {
  // A code works once, so its token is kept in case the line drops before the sign-in ends.
  let grant: (CallReply<'verifyCode'> & { proof: string }) | undefined;

  return {
    requestCode: request => callFunction(functions, 'requestCode', request),

    async signIn(request) {
      const proof = request.phone + request.code;
      if (grant?.proof !== proof) {
        grant = { ...(await callFunction(functions, 'verifyCode', request)), proof };
      }
      const { token, profile } = grant;
      await withDeadline(signInWithCustomToken(auth, token));
      grant = undefined;
      return profile;
    },

    signOut: () => signOut(auth),
  };
};
