import { originOf } from './addresses';
import { callFunction } from './callFunction';
import { latestCode } from './inbox';
import { jsonPost, requestJson } from './request';

const TOKEN_EXCHANGE_PATH = 'identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken';

/** Signs in as the app does. A number that has no account gets one. */
export const signIn = async (phone: string): Promise<{ uid: string; idToken: string }> => {
  await callFunction('requestCode', { phone });
  const code = await latestCode(phone);
  const { token, profile } = await callFunction('verifyCode', { phone, code });
  const { idToken } = await requestJson<{ idToken: string }>(
    `${originOf('auth')}/${TOKEN_EXCHANGE_PATH}?key=any`,
    jsonPost({ token, returnSecureToken: true })
  );
  return { uid: profile.id, idToken };
};
