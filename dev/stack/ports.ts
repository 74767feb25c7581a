import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK } from './addresses';

export const checkPortIsFree = async (port: number): Promise<void> => {
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch((cause: unknown) => {
    throw new Error(`Port ${port} is busy. Stop the program that uses it, then try again.`, {
      cause,
    });
  });
  probe.close();
};
