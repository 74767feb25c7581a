import { timingSafeEqual } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

import { CALLS, type CallReply, type CallRequest } from '@/domain/calls';

import { findOrCreateAccount } from './accounts/account';
import { refusal } from './calls/refusal';
import { requireData } from './calls/request';
import { CODE_SECRET, RUNTIME } from './settings';
import { keyedHash } from './signIn/keyedHash';
import { CODE_LIFE_MS, LOCK_MS, MAX_WRONG_CODES } from './signIn/limits';
import { readSignIn, requireUnlocked, writeSignIn, type SignInRecord } from './signIn/signInRecord';

/** Returns the refusal, since throwing it inside the transaction would roll the count back. */
const countWrongCode = (transaction: Transaction, phone: string, record: SignInRecord) => {
  const wrongCodes = record.wrongCodes + 1;
  if (wrongCodes < MAX_WRONG_CODES) {
    writeSignIn(transaction, phone, { ...record, wrongCodes });
    return refusal('wrongCode');
  }
  writeSignIn(transaction, phone, { code: null, wrongCodes: 0, lockedUntil: Date.now() + LOCK_MS });
  return refusal('locked', LOCK_MS);
};

const redeemCode = ({ phone, code, preferences }: CallRequest<'verifyCode'>) =>
  getFirestore().runTransaction(async transaction => {
    const record = await readSignIn(transaction, phone);
    const now = Date.now();
    requireUnlocked(record, now);
    if (!record.code || now >= record.code.sentAt + CODE_LIFE_MS) throw refusal('codeExpired');
    if (!timingSafeEqual(Buffer.from(record.code.hash), Buffer.from(keyedHash(phone, code)))) {
      return countWrongCode(transaction, phone, record);
    }

    const profile = await findOrCreateAccount(transaction, phone, preferences);
    writeSignIn(transaction, phone, { ...record, code: null, wrongCodes: 0 });
    return profile;
  });

export const verifyCode = onCall(
  { ...RUNTIME, secrets: [CODE_SECRET] },
  async (request): Promise<CallReply<'verifyCode'>> => {
    const outcome = await redeemCode(requireData(request, CALLS.verifyCode.request));
    if (outcome instanceof HttpsError) throw outcome;
    return { token: await getAuth().createCustomToken(outcome.id), profile: outcome };
  }
);
