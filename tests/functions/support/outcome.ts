import { refusalSchema, type Refusal } from '@/domain/calls';

/** Fails if the call succeeds, or if its error is not one that the app can read. */
export const refusalOf = (call: Promise<unknown>): Promise<Refusal> =>
  call.then(
    () => Promise.reject(new Error('The call was not refused.')),
    error => refusalSchema.safeParse(error.details).data ?? Promise.reject(error)
  );

/** `ok`, or the reason of the refusal. */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    async () => (await refusalOf(call)).reason
  );

/** Makes a call several times at the same moment, and sorts the outcomes. */
export const race = async (times: number, call: () => Promise<unknown>) =>
  (await Promise.all(Array.from({ length: times }, () => outcomeOf(call())))).sort();
