import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import { z } from 'zod/v3';

import { SEND_DEADLINE_MS } from './limits';
import { SMS_FROM, SMS_GATEWAY_ADDRESS, SMTP_URL } from '../settings';

/** What is safe to log of an SMTP error. Its text may quote the number, the code or the password. */
const failureSchema = z
  .object({ code: z.string().optional(), responseCode: z.number().optional() })
  .catch({});

const gatewayAddress = (phone: string) =>
  SMS_GATEWAY_ADDRESS.value().replaceAll('{phone}', phone).replaceAll('{digits}', phone.slice(1));

const connectToRelay = () => {
  const url = SMTP_URL.value();
  // Nodemailer does not let a URL switch off a protection that the options switch on.
  const requireTLS = new URL(url).searchParams.get('requireTLS') !== 'false';
  return createTransport({ url, requireTLS });
};

/** Mails the code to the SMS gateway, and tells whether the relay took it. */
export const sendCode = async (phone: string, code: string): Promise<boolean> => {
  try {
    await connectToRelay().sendMail({
      from: SMS_FROM.value(),
      to: gatewayAddress(phone),
      // Others may read a shared phone, so the message does not say what the code is for.
      text: `Code: ${code}`,
      signal: AbortSignal.timeout(SEND_DEADLINE_MS),
    });
    return true;
  } catch (error) {
    logger.error('The SMTP relay did not take a message.', { smtp: failureSchema.parse(error) });
    return false;
  }
};
