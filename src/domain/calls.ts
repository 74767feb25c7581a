import { z } from 'zod/v3';

import { editableProfileSchema, preferencesSchema, profileSchema } from './profile';
import { progressSchema } from './progress';
import { codeSchema, phoneSchema } from './signIn';

export const FUNCTIONS_REGION = 'us-central1';
export const MAX_RECORDS_PER_MERGE = 250;
export const MAX_RECORDS_PER_ACCOUNT = 5000;

const standingSchema = z.object({ lessons: z.number(), score: z.number() });
export const keepSchema = z.enum(['server', 'higher']);

/** What each callable takes and gives. The server checks requests, and the app checks replies. */
export const CALLS = {
  requestCode: {
    request: z.object({ phone: phoneSchema }),
    reply: z.object({ resendAfterSec: z.number() }),
  },
  verifyCode: {
    request: z.object({
      phone: phoneSchema,
      code: codeSchema,
      /** For a new account; an existing one keeps its own. */
      preferences: preferencesSchema.default({ uiLanguage: 'fa-AF', audioMuted: false }),
    }),
    reply: z.object({ token: z.string(), profile: profileSchema }),
  },
  mergeProgress: {
    request: z.object({ progress: z.array(progressSchema).max(MAX_RECORDS_PER_MERGE) }),
    /** The server's copy of each record that was sent. */
    reply: z.object({ progress: z.array(progressSchema) }),
  },
  claimGuest: {
    request: z.object({
      guestId: z.string().uuid(),
      profile: editableProfileSchema,
      progress: z.array(progressSchema).max(MAX_RECORDS_PER_ACCOUNT),
      keep: keepSchema.nullish(),
    }),
    reply: z.discriminatedUnion('status', [
      z.object({ status: z.literal('claimed'), kept: keepSchema, profile: profileSchema }),
      z.object({ status: z.literal('choose'), server: standingSchema, guest: standingSchema }),
    ]),
  },
  deleteAccount: { request: z.object({}).nullish(), reply: z.object({}) },
  accountExists: {
    request: z.object({ uid: z.string().regex(/^[a-z\d-]{1,128}$/i) }),
    reply: z.object({ exists: z.boolean() }),
  },
};

/** The `details` of every error that a callable throws on purpose. */
export const refusalSchema = z.object({
  reason: z.enum([
    'invalid',
    'signedOut',
    'accountGone',
    'resendWait',
    'locked',
    'sendLimit',
    'sendFailed',
    'wrongCode',
    'codeExpired',
  ]),
  /** With `resendWait`, `locked` and `sendLimit`. */
  retryAfterSec: z.number().optional(),
});

export type CallName = keyof typeof CALLS;
export type CallRequest<Name extends CallName> = z.output<(typeof CALLS)[Name]['request']>;
export type CallReply<Name extends CallName> = z.output<(typeof CALLS)[Name]['reply']>;
export type Refusal = z.infer<typeof refusalSchema>;
export type Keep = z.infer<typeof keepSchema>;
/** Lessons completed and total score. */
export type Standing = z.infer<typeof standingSchema>;
