import { createHmac } from 'node:crypto';

import { CODE_SECRET } from '../settings';

/** Codes, numbers and addresses are few enough to try them all, so a plain hash would hide none. */
export const keyedHash = (...parts: string[]): string => {
  const secret = CODE_SECRET.value();
  if (!secret) throw new Error('The secret CODE_SECRET is not set.');
  return createHmac('sha256', secret).update(parts.join('\n')).digest('hex');
};
