import { CODE_LENGTH } from '@/domain/signIn';

import { originOf } from './addresses';
import { requestJson } from './request';

export interface Message {
  to: string;
  text: string;
}

const CODE = new RegExp(`\\d{${CODE_LENGTH}}`);

const digitsOf = (text: string) => text.replace(/\D/g, '');

/** Every message caught since the start, oldest first. */
export const readInbox = (host?: string): Promise<Message[]> =>
  requestJson(`${originOf('devServer', host)}/inbox`);

/** The newest code sent to a number in E.164 form. */
export const latestCode = async (phone: string): Promise<string> => {
  const message = (await readInbox()).findLast(({ to }) => digitsOf(to) === digitsOf(phone));
  const code = message?.text.match(CODE)?.[0];
  if (!code) throw new Error(`No code has been sent to ${phone}.`);
  return code;
};
