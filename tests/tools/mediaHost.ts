import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { LOOPBACK } from '../../dev/stack/addresses';

import type { AddressInfo } from 'node:net';

export const FILE_BYTES = 100;

const STATUS_OF_FOLDER: Record<string, number> = { missing: 404, private: 403 };

/** A slow host on which a file's folder decides the answer. It hangs up on those in `cut/`. */
export const startMediaHost = async () => {
  const traffic = { requests: 0, open: 0, mostOpen: 0 };
  const server = createServer(async ({ url = '' }, response) => {
    const [, folder = ''] = url.split('/');
    traffic.requests++;
    traffic.mostOpen = Math.max(traffic.mostOpen, ++traffic.open);
    await setTimeout(50);
    traffic.open--;
    if (folder === 'cut') response.destroy();
    else
      response.writeHead(STATUS_OF_FOLDER[folder] ?? 200, { 'Content-Length': FILE_BYTES }).end();
  });
  await once(server.listen(0, LOOPBACK).unref(), 'listening');
  return { url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`, traffic };
};
