import { isIPv6 } from 'node:net';

import type { IncomingMessage } from 'node:http';

const IPV6_GROUPS = 8;

/** One IPv6 subscriber can pick any address in a /64, so only its first half tells callers apart. */
const networkOf = (address: string) => {
  const [head = [], tail = []] = address.split('::').map(part => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUPS - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, IPV6_GROUPS / 2).join(':');
};

/**
 * Google's front end appends the address that it saw to `X-Forwarded-For`. All that stands before
 * it, including the first entry that Express reports as `ip`, is whatever the client chose to send.
 */
export const callerAddress = ({ headers, socket }: IncomingMessage): string => {
  const forwarded = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  const address = forwarded ?? socket.remoteAddress ?? 'unknown';
  return isIPv6(address) && !address.includes('.') ? networkOf(address) : address;
};
