import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK, PORTS } from './addresses';

import type { Message } from './inbox';

/** Stands in for the mail-to-SMS gateway. The list that it returns grows as messages arrive. */
export const startMailCatcher = async (): Promise<readonly Message[]> => {
  const inbox: Message[] = [];
  const catcher = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) => {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ text = '' }) => {
          inbox.push(...envelope.rcptTo.map(({ address }) => ({ to: address, text: text.trim() })));
          done();
        }, done);
    },
  });
  catcher.on('error', error => console.warn(`Mail catcher: ${error.message}`));
  await once(catcher.listen(PORTS.smtp, LOOPBACK), 'listening');
  return inbox;
};
