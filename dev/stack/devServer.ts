import { once } from 'node:events';

import cors from 'cors';
import express, { static as serveFiles } from 'express';

import { LOOPBACK, PORTS } from './addresses';
import { SAMPLE_MEDIA_DIR } from '../samples/mediaPaths';

import type { Message } from './inbox';

/** Serves the sample media and the inbox. `/ready` is a 404 until `announceReady` is called. */
export const startDevServer = async (inbox: readonly Message[]) => {
  const app = express()
    .use(cors({ exposedHeaders: ['Accept-Ranges', 'Content-Range'] }))
    .use('/media', serveFiles(SAMPLE_MEDIA_DIR, { maxAge: '1h', index: false, redirect: false }))
    .get('/inbox', (_request, response) => response.set('Cache-Control', 'no-store').json(inbox));
  await once(app.listen(PORTS.devServer, LOOPBACK), 'listening');

  return { announceReady: () => app.get('/ready', (_request, response) => response.end()) };
};
