import { expect } from '@playwright/test';

import { test } from './support/deployment';
import { otherThan } from './support/learner';
import { outcomeOf } from './support/outcome';

const APP_DEADLINE_MS = 25_000;
const phone = '+93701234567';

test('sending, through a gateway that takes digits, leaves out the plus and the app', async ({
  deploy,
  relay,
}) => {
  await deploy({ SMS_GATEWAY_ADDRESS: 'sms.{digits}@gateway.example' }).call('requestCode', {
    phone,
  });

  expect(relay.mail).toMatchObject([{ to: 'sms.93701234567@gateway.example' }]);
  expect(relay.mail[0].raw).toContain('From: codes@sender.example');
  expect(relay.mail[0].raw).not.toMatch(/sabaq|subject/i);
});

test('sending, by default, refuses a relay that has no TLS', async ({ deploy, relay }) => {
  const server = deploy({ SMTP_URL: relay.url });

  expect(await outcomeOf(server.call('requestCode', { phone }))).toBe('sendFailed');
  expect(relay.mail).toEqual([]);
  expect(await server.stop()).toContain('ETLS');
});

test('sending, when the relay is down, answers sendFailed each time', async ({ deploy, relay }) => {
  const server = deploy();
  await relay.stop();

  expect(await outcomeOf(server.call('requestCode', { phone }))).toBe('sendFailed');
  expect(await outcomeOf(server.call('requestCode', { phone }))).toBe('sendFailed');
});

test('sending, when the relay stalls, gives up before the app does', async ({ deploy, relay }) => {
  relay.mode = 'stall';
  const startedAt = Date.now();

  expect(await outcomeOf(deploy().call('requestCode', { phone }))).toBe('sendFailed');
  expect(Date.now() - startedAt).toBeLessThan(APP_DEADLINE_MS);
});

test('sending, after a refused message, meets no wait and no cap', async ({ deploy, relay }) => {
  const server = deploy({ DAILY_CODE_LIMIT: '1' });
  relay.mode = 'refuse';
  expect(await outcomeOf(server.call('requestCode', { phone }))).toBe('sendFailed');

  relay.mode = 'accept';
  expect(await outcomeOf(server.call('requestCode', { phone }))).toBe('ok');
});

test('verifying, after a resend failed, takes the code that arrived', async ({ deploy, relay }) => {
  const server = deploy();
  await server.call('requestCode', { phone });
  const code = relay.latestCode();
  server.moveClock(60);
  relay.mode = 'refuse';
  expect(await outcomeOf(server.call('requestCode', { phone }))).toBe('sendFailed');

  expect(await outcomeOf(server.call('verifyCode', { phone, code }))).toBe('ok');
});

test('logging, when the relay quotes the message, holds no number, code or password', async ({
  deploy,
  relay,
}) => {
  const server = deploy();
  relay.mode = 'refuse';
  await outcomeOf(server.call('requestCode', { phone }));
  const refusedCode = relay.latestCode();
  relay.mode = 'accept';
  await server.call('requestCode', { phone });
  const code = relay.latestCode();
  await outcomeOf(server.call('verifyCode', { phone, code: otherThan(code) }));
  await server.call('verifyCode', { phone, code });

  const log = await server.stop();
  expect(log).toContain('EMESSAGE');
  expect(log).not.toMatch(new RegExp(`701234567|${refusedCode}|${code}|relay-password`));
});

test('logging, when SMTP_URL is malformed, does not quote it', async ({ deploy, relay }) => {
  const server = deploy({ SMTP_URL: `${relay.url}-not-a-port` });

  expect(await outcomeOf(server.call('requestCode', { phone }))).toBe('sendFailed');
  const log = await server.stop();
  expect(log).toContain('ERR_INVALID_URL');
  expect(log).not.toContain('relay-password');
});

test('sending, without CODE_SECRET, fails and names it', async ({ deploy, relay }) => {
  const server = deploy({ CODE_SECRET: '' });

  await expect(server.call('requestCode', { phone })).rejects.toThrow('CODE_SECRET');
  expect(relay.mail).toEqual([]);
});
