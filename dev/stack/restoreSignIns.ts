import { originOf, PROJECT_ID } from './addresses';
import { jsonPost, requestJson } from './request';

const ACCOUNTS = `${originOf('auth')}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
const AS_OWNER = { Authorization: 'Bearer owner' };

/** The Auth emulator revokes the tokens of each account that it imports. This undoes that. */
export const restoreSignIns = async (): Promise<void> => {
  const { userInfo = [] } = await requestJson<{ userInfo?: { localId: string }[] }>(
    `${ACCOUNTS}:query`,
    jsonPost({}, AS_OWNER)
  );
  for (const { localId } of userInfo) {
    await requestJson(`${ACCOUNTS}:update`, jsonPost({ localId, validSince: '0' }, AS_OWNER));
  }
};
