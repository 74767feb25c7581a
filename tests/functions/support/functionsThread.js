// Runs the built callables in a worker thread, which has its own settings, clock and log.
const { parentPort } = require('node:worker_threads');

const functions = require('sabaqabad-functions');

const RealDate = Date;

// gRPC works out deadlines from both `new Date()` and `Date.now()`, so the two must move together.
const dateWith = now =>
  new Proxy(RealDate, {
    construct: (target, values) => new target(...(values.length > 0 ? values : [now()])),
    get: (target, key) => (key === 'now' ? now : target[key]),
  });

parentPort.on('message', async ({ name, request, clockOffsetMs, replyPort }) => {
  globalThis.Date = dateWith(() => RealDate.now() + clockOffsetMs);
  try {
    replyPort.postMessage({ result: await functions[name].run(request) });
  } catch (error) {
    // Cloud Functions logs an error that is no HttpsError in full.
    if (!error.httpErrorCode) console.error(error);
    replyPort.postMessage({ error: { message: error.message, details: error.details } });
  }
});
