import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod/v3';

import { keyedHash } from './keyedHash';
import { DAY_MS } from './limits';
import { refusal } from '../calls/refusal';

/** Times are milliseconds since 1970. */
const signInRecordSchema = z.object({
  code: z.object({ hash: z.string(), sentAt: z.number() }).nullable().default(null),
  wrongCodes: z.number().default(0),
  lockedUntil: z.number().default(0),
});

export type SignInRecord = z.infer<typeof signInRecordSchema>;

const recordRef = (phone: string) => getFirestore().collection('signIns').doc(keyedHash(phone));

export const readSignIn = async (transaction: Transaction, phone: string): Promise<SignInRecord> =>
  signInRecordSchema.parse((await transaction.get(recordRef(phone))).data() ?? {});

export const writeSignIn = (transaction: Transaction, phone: string, record: SignInRecord) => {
  transaction.set(recordRef(phone), {
    ...record,
    deleteAt: Timestamp.fromMillis(Date.now() + DAY_MS),
  });
};

export const requireUnlocked = ({ lockedUntil }: SignInRecord, now: number) => {
  if (now < lockedUntil) throw refusal('locked', lockedUntil - now);
};
