import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK } from '../../../dev/stack/addresses';

import type { AddressInfo } from 'node:net';

/** A real SMTP server without TLS. Set `mode` to make it misbehave. */
export const startRelay = async () => {
  const state = {
    mode: 'accept' as 'accept' | 'refuse' | 'stall',
    mail: [] as { to: string; raw: string }[],
  };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    onData: async (stream, { envelope }, done) => {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      const raw = await text(stream);
      state.mail.push({ to, raw });
      if (state.mode === 'accept') done();
      if (state.mode === 'refuse') done(new Error(`No route to ${to} for ${raw.slice(-20)}`));
    },
  });
  const listener = server.listen(0, LOOPBACK);
  await once(listener, 'listening');

  return Object.assign(state, {
    url: `smtp://sender:relay-password@${LOOPBACK}:${(listener.address() as AddressInfo).port}`,
    latestCode: () => state.mail.at(-1)?.raw.trim().slice(-6) ?? '',
    stop: () => new Promise<void>(resolve => server.close(resolve)),
  });
};
