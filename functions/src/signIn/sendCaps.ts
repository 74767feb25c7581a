import {
  FieldValue,
  getFirestore,
  Timestamp,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { keyedHash } from './keyedHash';
import { DAILY_CODES_PER_ADDRESS, DAILY_CODES_PER_NUMBER, DAY_MS } from './limits';
import { refusal } from '../calls/refusal';
import { dailyCodeLimit } from '../settings';

export interface SendCap {
  scope: 'number' | 'address' | 'overall';
  counter: DocumentReference;
  limit: number;
  endsAt: number;
}

/** The caps that one send counts against. Each starts again at midnight UTC, 04:30 in Kabul. */
export const todaysCaps = (phone: string, address: string): SendCap[] => {
  const day = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
  const cap = (scope: SendCap['scope'], limit: number, ...subject: string[]): SendCap => ({
    scope,
    counter: getFirestore().doc(`sendCounts/${[day, scope, ...subject].join('_')}`),
    limit,
    endsAt: Date.parse(day) + DAY_MS,
  });
  return [
    cap('number', DAILY_CODES_PER_NUMBER, keyedHash(phone)),
    cap('address', DAILY_CODES_PER_ADDRESS, keyedHash(address)),
    cap('overall', dailyCodeLimit()),
  ];
};

/**
 * Reads outside any transaction, or a whole class signing up would fight for a lock on the shared
 * counters. The price is that calls already in flight can pass a shared cap together.
 */
export const requireBelowCap = async ({ scope, counter, limit, endsAt }: SendCap) => {
  const sent = Number((await counter.get()).get('sent') ?? 0);
  if (sent < limit) return;
  logger.warn('A send cap was reached.', { scope });
  throw refusal('sendLimit', endsAt - Date.now());
};

export const countSend = (transaction: Transaction, caps: readonly SendCap[], change: 1 | -1) => {
  for (const { counter, endsAt } of caps) {
    const count = { sent: FieldValue.increment(change), deleteAt: Timestamp.fromMillis(endsAt) };
    transaction.set(counter, count, { merge: true });
  }
};
