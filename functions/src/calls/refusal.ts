import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { Refusal } from '@/domain/calls';

const ERROR_CODES: Record<Refusal['reason'], FunctionsErrorCode> = {
  invalid: 'invalid-argument',
  signedOut: 'unauthenticated',
  accountGone: 'not-found',
  resendWait: 'resource-exhausted',
  locked: 'resource-exhausted',
  sendLimit: 'resource-exhausted',
  sendFailed: 'unavailable',
  wrongCode: 'permission-denied',
  codeExpired: 'failed-precondition',
};

/** The only kind of error that a callable throws on purpose. */
export const refusal = (reason: Refusal['reason'], waitMs?: number): HttpsError => {
  const details: Refusal =
    waitMs === undefined ? { reason } : { reason, retryAfterSec: Math.ceil(waitMs / 1000) };
  return new HttpsError(ERROR_CODES[reason], reason, details);
};
