import { once } from 'node:events';

import compression from 'compression';
import express, { static as serveFiles } from 'express';

import { LOOPBACK } from './addresses';
import { HASHED_FILE } from '../../scripts/export/hashedFile';

import type { Server } from 'node:http';

const cacheControlOf = (file: string) =>
  HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';

/** Serves an exported web app as a real host would: compressed, and cached where that is safe. */
export const serveWebBuild = async (folder: string, port: number): Promise<Server> => {
  const server = express()
    .use((request, _response, next) => {
      // Sizes are budgeted in gzip, and `compression` would pick Brotli for a browser.
      if (request.acceptsEncodings('gzip')) request.headers['accept-encoding'] = 'gzip';
      next();
    })
    .use(compression())
    .use(
      serveFiles(folder, {
        setHeaders: (response, file) => response.setHeader('Cache-Control', cacheControlOf(file)),
      })
    )
    .listen(port, LOOPBACK);
  await once(server, 'listening');
  return server;
};
