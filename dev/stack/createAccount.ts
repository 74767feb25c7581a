import { randomInt, randomUUID } from 'node:crypto';

import { callFunction } from './callFunction';
import { signIn } from './signIn';

import type { CallRequest } from '@/domain/calls';

export const randomPhone = (): string => `+937${randomInt(10_000_000, 100_000_000)}`;

/** Goes the way of a guest who creates an account, through the real callables. Gives its number. */
export const createAccountFrom = async (
  guest: Pick<CallRequest<'claimGuest'>, 'profile' | 'progress'>,
  phone = randomPhone()
): Promise<string> => {
  const { idToken } = await signIn(phone);
  await callFunction('claimGuest', { guestId: randomUUID(), ...guest }, idToken);
  return phone;
};
