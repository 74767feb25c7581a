const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const CODE_LIFE_MS = 10 * MINUTE_MS;
export const RESEND_WAIT_MS = MINUTE_MS;
export const MAX_WRONG_CODES = 5;
export const LOCK_MS = 15 * MINUTE_MS;

export const DAILY_CODES_PER_NUMBER = 10;
/** A carrier puts many phones behind one address. */
export const DAILY_CODES_PER_ADDRESS = 2000;

/** Leaves time for a cold start before the app gives up, at 25 seconds. */
export const SEND_DEADLINE_MS = 12_000;
