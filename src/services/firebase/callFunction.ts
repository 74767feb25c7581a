import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import {
  CALLS,
  refusalSchema,
  type CallName,
  type CallReply,
  type CallRequest,
} from '@/domain/calls';
import { withDeadline } from '@/utils/deadline';

import { RefusedError } from '../backend';

/** Longer than a read's, to cover a function's cold start and the mail relay. */
const CALL_DEADLINE_MS = 25_000;

export const callFunction = async <Name extends CallName>(
  functions: Functions,
  name: Name,
  request: CallRequest<Name>
): Promise<CallReply<Name>> => {
  try {
    // The SDK's own timeout leaves out its wait for a sign-in token.
    const { data } = await withDeadline(httpsCallable(functions, name)(request), CALL_DEADLINE_MS);
    return CALLS[name].reply.parse(data);
  } catch (error) {
    const refusal = error instanceof FunctionsError && refusalSchema.safeParse(error.details).data;
    throw refusal ? new RefusedError(refusal) : error;
  }
};
