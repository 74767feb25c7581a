import { refusal } from './refusal';

import type { CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod/v3';

export const requireUid = ({ auth }: CallableRequest<unknown>): string => {
  if (!auth) throw refusal('signedOut');
  return auth.uid;
};

export const requireData = <Data>(
  { data }: CallableRequest<unknown>,
  schema: z.ZodType<Data, z.ZodTypeDef, unknown>
): Data => {
  const parsed = schema.safeParse(data);
  if (!parsed.success) throw refusal('invalid');
  return parsed.data;
};
