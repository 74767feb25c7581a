import pTimeout from 'p-timeout';

/** How long silence from the network may last before the learner is told. */
export const PATIENCE_MS = 12_000;

/** On a network that is up but never answers, a request has no end of its own. */
export const withDeadline = <Value>(
  work: Promise<Value>,
  milliseconds = PATIENCE_MS
): Promise<Value> => pTimeout(work, { milliseconds });

/** Stops waiting for work that does not end by itself when it is cancelled. */
export const untilAborted = <Value>(work: Promise<Value>, signal: AbortSignal): Promise<Value> =>
  pTimeout(work, { milliseconds: Infinity, signal });
