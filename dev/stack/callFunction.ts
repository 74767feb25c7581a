import { FUNCTIONS_REGION, type CallName, type CallReply, type Refusal } from '@/domain/calls';

import { originOf, PROJECT_ID } from './addresses';
import { jsonPost } from './request';

class CallError extends Error {
  /** The callable protocol's name for the failure, such as `INVALID_ARGUMENT`. */
  readonly status: string;
  readonly details?: Refusal;

  constructor(name: CallName, failure: Pick<CallError, 'message' | 'status' | 'details'>) {
    super(`${name} failed with ${failure.status}: ${failure.message}`);
    this.status = failure.status;
    this.details = failure.details;
  }
}

/** Sends `data` unchecked to a callable on the emulator. A refusal rejects with a `CallError`. */
export const callFunction = async <Name extends CallName>(
  name: Name,
  data: unknown,
  idToken?: string
): Promise<CallReply<Name>> => {
  const response = await fetch(
    `${originOf('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`,
    jsonPost({ data }, idToken ? { Authorization: `Bearer ${idToken}` } : {})
  );
  const { result, error } = await response.json();
  if (error) throw new CallError(name, error);
  return result;
};
