import { expect } from '@playwright/test';

import { test } from './support/deployment';
import { otherThan } from './support/learner';
import { outcomeOf, refusalOf } from './support/outcome';
import { randomPhone } from '../../dev/stack/createAccount';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const phone = '+93701234567';

/** Within 50 seconds, since the clock runs while the test does. */
const about = seconds => expect.closeTo(seconds, -2);

const guessWrong = async (server, relay, times) => {
  const refusals = [];
  for (let guess = 0; guess < times; guess++) {
    const code = otherThan(relay.latestCode());
    refusals.push(await refusalOf(server.call('verifyCode', { phone, code })));
  }
  return refusals;
};

const signIn = async (server, relay) => {
  await server.call('requestCode', { phone });
  return server.call('verifyCode', { phone, code: relay.latestCode() });
};

for (const [minutes, outcome] of [
  [9, 'ok'],
  [10, 'codeExpired'],
] as const) {
  test(`verifying, after ${minutes} minutes, answers ${outcome}`, async ({ deploy, relay }) => {
    const server = deploy();
    await server.call('requestCode', { phone });
    server.moveClock(minutes * MINUTE);

    const code = relay.latestCode();
    expect(await outcomeOf(server.call('verifyCode', { phone, code }))).toBe(outcome);
  });
}

test('verifying, after a resend, takes only the newer code', async ({ deploy, relay }) => {
  const server = deploy();
  const verify = code => outcomeOf(server.call('verifyCode', { phone, code }));
  await server.call('requestCode', { phone });
  const older = relay.latestCode();
  server.moveClock(MINUTE);
  await server.call('requestCode', { phone });

  expect(await verify(older)).toBe('wrongCode');
  expect(await verify(relay.latestCode())).toBe('ok');
});

test('verifying, with a fifth wrong code, locks for 15 minutes', async ({ deploy, relay }) => {
  const server = deploy();
  await server.call('requestCode', { phone });
  const sent = { phone, code: relay.latestCode() };

  expect(await guessWrong(server, relay, 5)).toEqual([
    ...Array(4).fill({ reason: 'wrongCode' }),
    { reason: 'locked', retryAfterSec: 15 * MINUTE },
  ]);
  expect(await outcomeOf(server.call('verifyCode', sent))).toBe('locked');

  server.moveClock(14 * MINUTE);
  expect(await refusalOf(server.call('requestCode', { phone }))).toEqual({
    reason: 'locked',
    retryAfterSec: about(MINUTE),
  });
  expect(relay.mail).toHaveLength(1);
});

test('signing in, once the lock has ended, has five tries again', async ({ deploy, relay }) => {
  const server = deploy();
  await server.call('requestCode', { phone });
  await guessWrong(server, relay, 5);
  server.moveClock(15 * MINUTE);

  await server.call('requestCode', { phone });
  await guessWrong(server, relay, 4);

  const code = relay.latestCode();
  expect(await outcomeOf(server.call('verifyCode', { phone, code }))).toBe('ok');
});

test('resending, after four wrong codes, does not reset the count', async ({ deploy, relay }) => {
  const server = deploy();
  await server.call('requestCode', { phone });
  await guessWrong(server, relay, 4);
  server.moveClock(MINUTE);
  await server.call('requestCode', { phone });

  expect(await guessWrong(server, relay, 1)).toMatchObject([{ reason: 'locked' }]);
});

test('requesting an eleventh code, even after a deletion, waits for the next day', async ({
  deploy,
  relay,
}) => {
  const server = deploy();
  for (let sent = 0; sent < 10; sent++) {
    const { profile } = await signIn(server, relay);
    await server.call('deleteAccount', {}, { uid: profile.id });
  }

  expect(await refusalOf(server.call('requestCode', { phone }))).toEqual({
    reason: 'sendLimit',
    retryAfterSec: about(12 * HOUR),
  });
  expect(await outcomeOf(server.call('requestCode', { phone: randomPhone() }))).toBe('ok');
  server.moveClock(12 * HOUR);
  expect(await outcomeOf(server.call('requestCode', { phone }))).toBe('ok');
});

for (const { kind, address, disguised, stranger } of [
  {
    kind: 'IPv4',
    address: '203.0.113.7',
    disguised: '198.51.100.1, 203.0.113.7',
    stranger: '203.0.113.7, 198.51.100.1',
  },
  {
    kind: 'IPv6',
    address: '2001:db8::7',
    disguised: '2001:db8:0:0:a:b:c:d',
    stranger: '2001:db8:0:1::7',
  },
]) {
  test(`requesting a code, from an ${kind} address at its cap, is refused for it alone`, async ({
    deploy,
  }) => {
    const server = deploy();
    const requestFrom = forwardedFor =>
      outcomeOf(server.call('requestCode', { phone: randomPhone() }, { forwardedFor }));
    await requestFrom(address);
    const counters = await server.db.collection('sendCounts').listDocuments();
    await counters.find(({ id }) => id.includes('address')).update({ sent: 1999 });

    expect(await requestFrom(address)).toBe('ok');
    expect(await requestFrom(address)).toBe('sendLimit');
    expect(await requestFrom(disguised)).toBe('sendLimit');
    expect(await requestFrom(stranger)).toBe('ok');
  });
}

test("requesting a code, past the operator's limit, sends nothing", async ({ deploy, relay }) => {
  const server = deploy({ DAILY_CODE_LIMIT: '2' });
  const outcomes = [];
  for (const forwardedFor of ['203.0.113.1', '203.0.113.2', '203.0.113.3']) {
    const call = server.call('requestCode', { phone: randomPhone() }, { forwardedFor });
    outcomes.push(await outcomeOf(call));
  }

  expect(outcomes).toEqual(['ok', 'ok', 'sendLimit']);
  expect(relay.mail).toHaveLength(2);
});

test('requesting a code, unverified, stores no code, number or address, and nothing lasting', async ({
  deploy,
  relay,
}) => {
  const server = deploy();
  await server.call('requestCode', { phone }, { forwardedFor: '203.0.113.7' });

  const lists = await Promise.all((await server.db.listCollections()).map(list => list.get()));
  const documents = lists.flatMap(list => list.docs);
  expect(documents).toHaveLength(4);
  for (const document of documents) {
    expect(JSON.stringify([document.id, document.data()])).not.toMatch(
      new RegExp(`\\b${relay.latestCode()}\\b|701234567|203\\.0\\.113`)
    );
    expect(document.get('deleteAt').toDate()).toBeInstanceOf(Date);
  }
});

test('signing in, after CODE_SECRET was replaced, opens the same account', async ({
  deploy,
  relay,
}) => {
  const before = deploy({ CODE_SECRET: 'first' });
  const after = deploy({ CODE_SECRET: 'second', GCLOUD_PROJECT: before.projectId });

  const { profile } = await signIn(before, relay);

  expect((await signIn(after, relay)).profile).toEqual(profile);
});
