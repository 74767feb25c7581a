import { defineSecret } from 'firebase-functions/params';
import { z } from 'zod/v3';

import { FUNCTIONS_REGION } from '@/domain/calls';

/** The instance limit bounds the bill, whoever calls. */
export const RUNTIME = { region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: 20 } as const;

export const SMTP_URL = defineSecret('SMTP_URL');
export const SMS_GATEWAY_ADDRESS = defineSecret('SMS_GATEWAY_ADDRESS');
export const SMS_FROM = defineSecret('SMS_FROM');
export const CODE_SECRET = defineSecret('CODE_SECRET');

const dailyCodeLimitSchema = z.coerce.number().int().nonnegative().default(20_000);

/** A plain variable, because the CLI stops to ask for a `defineInt` even if it has a default. */
export const dailyCodeLimit = (): number =>
  dailyCodeLimitSchema.parse(process.env.DAILY_CODE_LIMIT, { path: ['DAILY_CODE_LIMIT'] });
