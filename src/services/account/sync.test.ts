import AsyncStorage from '@react-native-async-storage/async-storage';

import { mergeRecords } from '@/domain/merge';
import { readLearner, saveLearner, saveRecords, useLearnerStore } from '@/store/learnerStore';
import { openSession } from '@/store/sessionStore';

import { sync } from './sync';
import { aProfile, aRecord } from '../../../tests/unit/builders';

const me = aProfile('me', '+93701234567');
const guest = aProfile('guest');
const dirty = (lessonId, fields?) => aRecord(lessonId, { dirty: true, ...fields });
const local = lessonId => useLearnerStore.getState().records.get(lessonId);
const echo = async records => records.map(record => mergeRecords(record, record));

let server;
const services = { connect: async () => ({ account: () => server }) };

beforeEach(async () => {
  await AsyncStorage.clear();
  await openSession(me);
  server = {
    mergeProgress: jest.fn(echo),
    fetchProfile: jest.fn(async () => ({ profile: me, progressSyncedAt: 0 })),
    fetchProgressAfter: jest.fn(async () => []),
  };
});

test('many dirty records go up in batches, and come back clean', async () => {
  await saveRecords(
    me,
    Array.from({ length: 600 }, (_, index) => dirty(`${index}`))
  );
  await sync(services);
  expect(server.mergeProgress.mock.calls.map(([batch]) => batch.length)).toEqual([250, 250, 100]);
  expect(local('599').dirty).toBe(false);
});

test('a record that is edited while its upload is in flight keeps the edit, and goes up again', async () => {
  await saveRecords(me, [dirty('a')]);
  server.mergeProgress.mockImplementationOnce(async sent => {
    await saveRecords(me, [dirty('a', { attempts: 1 })]);
    return echo(sent);
  });
  await sync(services);
  expect(server.mergeProgress).toHaveBeenLastCalledWith([dirty('a', { attempts: 1 })]);
  expect(local('a')).toMatchObject({ attempts: 1, dirty: false });
});

test('only what changed since the last pull is asked for', async () => {
  for (const progressSyncedAt of [50, 50, 70]) {
    server.fetchProfile.mockResolvedValueOnce({ profile: me, progressSyncedAt });
    await sync(services);
  }
  expect(server.fetchProgressAfter.mock.calls).toEqual([[0], [50]]);
});

test("a reply that comes after the phone has changed hands does not reach the sibling's records", async () => {
  const sibling = aProfile('sibling', '+93707654321');
  await saveRecords(me, [dirty('a')]);
  server.mergeProgress.mockImplementationOnce(async sent => {
    await openSession(sibling);
    return echo(sent);
  });
  await expect(sync(services)).rejects.toThrow('signedOut');
  expect(local('a')).toBeUndefined();
  expect((await readLearner(me)).records.get('a').dirty).toBe(true);
});

describe('upgrading a guest', () => {
  const claimed = { status: 'claimed', kept: 'higher', profile: me };

  beforeEach(async () => {
    await openSession(guest);
    await saveLearner({ ...useLearnerStore.getState().learner, upgradingTo: me.id });
    await saveRecords(guest, [dirty('a', { profileId: guest.id })]);
  });

  test('keeps what they learn while the claim is in flight', async () => {
    server.claimGuest = async () => {
      await saveRecords(guest, [dirty('b', { profileId: guest.id })]);
      return claimed;
    };
    await sync(services);
    expect(server.mergeProgress).toHaveBeenCalledWith([dirty('a'), dirty('b')]);
    expect(await readLearner(guest)).toEqual({ learner: null, records: new Map() });
  });

  test('keeps the guest whole until the server has confirmed', async () => {
    server.claimGuest = () => Promise.reject(new Error('no answer'));
    await expect(sync(services)).rejects.toThrow('no answer');
    expect((await readLearner(guest)).records.has('a')).toBe(true);
  });
});
