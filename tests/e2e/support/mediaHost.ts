import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import cors from 'cors';
import express, { static as serveFiles } from 'express';

import { SAMPLE_MEDIA_DIR } from '../../../dev/samples/mediaPaths';

/** Promises the whole file, or the rest of it, and sends nothing past its middle. */
const sendFirstHalf = (request, response, file, then?) => {
  const start = request.range(file.length)?.[0].start ?? 0;
  if (request.headers.range) {
    response.status(206).set('Content-Range', `bytes ${start}-${file.length - 1}/${file.length}`);
  }
  response.type(path.extname(request.path)).set('Content-Length', file.length - start);
  response.write(file.subarray(start, file.length / 2), then);
};

const FAULTS = {
  stall: sendFirstHalf,
  cut: (request, response, file) =>
    sendFirstHalf(request, response, file, () => response.destroy()),
  short: (_request, response, file) => response.end(file.subarray(0, file.length / 2)),
  loginPage: (_request, response) => response.send('<html>Sign in to use this Wi-Fi</html>'),
  refuse: (_request, response) => response.sendStatus(503),
  missing: (_request, response) => response.sendStatus(404),
};

/** The sample media, on a host that can be made to fail for chosen files. */
export const startMediaHost = async () => {
  const faults = new Map();
  const requests = [];

  const server = express()
    .use(cors())
    .use(async (request, response, next) => {
      const name = request.path.slice(1);
      const fault = faults.get(name);
      requests.push(name);
      response.set('Cache-Control', 'no-store');
      // Sizes stay true, so that each fault is met in the transfer itself.
      if (!fault || (request.method === 'HEAD' && fault !== 'missing')) return next();
      FAULTS[fault](request, response, await readFile(path.join(SAMPLE_MEDIA_DIR, name)));
    })
    .use(serveFiles(SAMPLE_MEDIA_DIR, { cacheControl: false }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    requests,
    fail: (name, fault) => faults.set(name, fault),
    mend: () => faults.clear(),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
};
