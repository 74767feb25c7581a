import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { MessageChannel, Worker } from 'node:worker_threads';

import { test as base } from '@playwright/test';

import { startRelay } from './relay';
import { LOOPBACK, PORTS } from '../../../dev/stack/addresses';
import { ADMIN_EMULATOR_ENV } from '../../../dev/stack/adminFirestore';
import { privateProjectId } from '../../../dev/stack/privateProject';
import { adminFirestore } from '../../support/emulator';

import type { CallName, CallReply } from '@/domain/calls';

type Relay = Awaited<ReturnType<typeof startRelay>>;
type Settings = Record<string, string>;

const startDeployment = (relay: Relay, settings: Settings) => {
  const env = {
    ...ADMIN_EMULATOR_ENV,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
    GCLOUD_PROJECT: privateProjectId(),
    SMTP_URL: `${relay.url}?requireTLS=false`,
    SMS_GATEWAY_ADDRESS: '{phone}@sms.example',
    SMS_FROM: 'codes@sender.example',
    CODE_SECRET: randomUUID(),
    ...settings,
  };
  const thread = new Worker(require.resolve('./functionsThread'), {
    env,
    execArgv: [],
    stdout: true,
    stderr: true,
  });
  const output = Promise.all([text(thread.stdout), text(thread.stderr)]);
  // The clock starts at noon, so that no test meets the caps' new day by chance.
  let clockOffsetMs = new Date().setUTCHours(12, 0, 0, 0) - Date.now();

  return {
    projectId: env.GCLOUD_PROJECT,
    db: adminFirestore(env.GCLOUD_PROJECT),
    moveClock: (seconds: number) => {
      clockOffsetMs += seconds * 1000;
    },
    call: async <Name extends CallName>(
      name: Name,
      data: unknown,
      { uid, forwardedFor }: { uid?: string; forwardedFor?: string } = {}
    ): Promise<CallReply<Name>> => {
      const rawRequest = { headers: { 'x-forwarded-for': forwardedFor }, socket: {} };
      const request = { data, auth: uid && { uid }, rawRequest };
      const { port1, port2: replyPort } = new MessageChannel();
      thread.postMessage({ name, request, clockOffsetMs, replyPort }, [replyPort]);
      const [{ result, error }] = await once(port1, 'message');
      if (error) throw Object.assign(new Error(), error);
      return result;
    },
    /** Resolves with all that was logged. */
    stop: async () => {
      await thread.terminate();
      return (await output).join('\n');
    },
  };
};

type Deployment = ReturnType<typeof startDeployment>;

/**
 * For what the shared functions emulator cannot do: `deploy` runs the built functions with other
 * settings, a movable clock and a relay that can fail, on an empty project of the emulators.
 */
export const test = base.extend<{ relay: Relay; deploy: (settings?: Settings) => Deployment }>({
  relay: async ({}, provide) => {
    const relay = await startRelay();
    await provide(relay);
    await relay.stop();
  },
  deploy: async ({ relay }, provide) => {
    const started: Deployment[] = [];
    await provide((settings = {}) => {
      const deployment = startDeployment(relay, settings);
      started.push(deployment);
      return deployment;
    });
    await Promise.all(started.map(deployment => deployment.stop()));
  },
});
