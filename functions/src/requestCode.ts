import { randomInt } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { CALLS, type CallReply } from '@/domain/calls';
import { CODE_LENGTH } from '@/domain/signIn';

import { callerAddress } from './calls/callerAddress';
import { refusal } from './calls/refusal';
import { requireData } from './calls/request';
import { CODE_SECRET, RUNTIME, SMS_FROM, SMS_GATEWAY_ADDRESS, SMTP_URL } from './settings';
import { keyedHash } from './signIn/keyedHash';
import { RESEND_WAIT_MS } from './signIn/limits';
import { countSend, requireBelowCap, todaysCaps, type SendCap } from './signIn/sendCaps';
import { sendCode } from './signIn/sendCode';
import { readSignIn, requireUnlocked, writeSignIn, type SignInRecord } from './signIn/signInRecord';

interface Send {
  phone: string;
  hash: string;
  caps: readonly SendCap[];
}

const randomCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

/** Comes before the mail, so that calls at one moment send one message. Returns the older code. */
const recordSend = ({ phone, hash, caps }: Send) =>
  getFirestore().runTransaction(async transaction => {
    const record = await readSignIn(transaction, phone);
    const now = Date.now();
    requireUnlocked(record, now);
    const waitMs = record.code ? record.code.sentAt + RESEND_WAIT_MS - now : 0;
    if (waitMs > 0) throw refusal('resendWait', waitMs);

    writeSignIn(transaction, phone, { ...record, code: { hash, sentAt: now } });
    countSend(transaction, caps, 1);
    return record.code;
  });

/** A failed send starts no wait, uses up no cap, and leaves the older code working. */
const undoSend = ({ phone, hash, caps }: Send, olderCode: SignInRecord['code']) =>
  getFirestore().runTransaction(async transaction => {
    const record = await readSignIn(transaction, phone);
    if (record.code?.hash === hash) writeSignIn(transaction, phone, { ...record, code: olderCode });
    countSend(transaction, caps, -1);
  });

export const requestCode = onCall(
  { ...RUNTIME, secrets: [CODE_SECRET, SMS_FROM, SMS_GATEWAY_ADDRESS, SMTP_URL] },
  async (request): Promise<CallReply<'requestCode'>> => {
    const { phone } = requireData(request, CALLS.requestCode.request);
    const caps = todaysCaps(phone, callerAddress(request.rawRequest));
    await Promise.all(caps.map(requireBelowCap));

    const code = randomCode();
    const send = { phone, hash: keyedHash(phone, code), caps };
    const olderCode = await recordSend(send);
    if (await sendCode(phone, code)) return { resendAfterSec: RESEND_WAIT_MS / 1000 };

    await undoSend(send, olderCode);
    throw refusal('sendFailed');
  }
);
