import { createPlayback } from './playback';
import { drivePlayer } from './playerDriver';
import { FakePlayer } from '../../../tests/unit/fakePlayer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const pass = seconds => jest.advanceTimersByTime(seconds * 1000);

const sitDown = (positionSec = 0) => {
  const onSave = jest.fn();
  const source = { onStallChange: jest.fn(), onFailure: jest.fn() };
  const playback = createPlayback({ positionSec, watchedSec: positionSec, isGated: true }, onSave);
  const attachPlayer = () => {
    const player = new FakePlayer();
    return {
      player,
      detach: playback.attach(listener => drivePlayer(player, listener, source)),
    };
  };
  const saves = () => onSave.mock.calls.map(([viewing]) => viewing.positionSec);
  return {
    playback,
    state: playback.state.getState,
    saves,
    ...source,
    attachPlayer,
    ...attachPlayer(),
  };
};

const startWatching = (durationSec, positionSec = 0) => {
  const sitting = sitDown(positionSec);
  sitting.player.load(durationSec);
  sitting.playback.play();
  return sitting;
};

test('watching saves every 5 seconds, and as the gate opens at 27 of 30', () => {
  const { state, saves } = startWatching(30);
  pass(26.75);
  expect(state().isGated).toBe(true);
  pass(0.25);
  expect(state().isGated).toBe(false);
  expect(saves()).toEqual([5, 10, 15, 20, 25, 27]);
});

test('pausing and leaving each save the position', () => {
  const { playback, detach, saves } = startWatching(180, 135);
  pass(2);
  playback.pause();
  playback.play();
  pass(1);
  detach();
  expect(saves()).toEqual([137, 138]);
});

test('a player that is still loading saves nothing, whatever is tapped', () => {
  const { playback, detach, saves, state } = sitDown(135);
  playback.play();
  playback.seekTo(0);
  pass(6);
  playback.pause();
  detach();
  expect(saves()).toEqual([]);
  expect(state().head.positionSec).toBe(135);
});

test('a player that is slow to report a seek does not drag the position back', () => {
  const { player, saves, state } = sitDown(135);
  Object.defineProperty(player, 'currentTime', { get: () => 0, set: () => {} });
  player.load(180);
  pass(3);
  expect(saves()).toEqual([]);
  expect(state().head.positionSec).toBe(135);
});

test('many small jumps from outside earn a second at most', () => {
  const { player, state } = startWatching(180);
  for (let jump = 0; jump < 40; jump++) {
    player.currentTime += 0.5;
    pass(0.25);
  }
  expect(state().head.watchedSec).toBeLessThanOrEqual(40 * 0.25 + 1);
});

test('time spent paused or buffering does not pay for a later jump', () => {
  const { playback, player, state } = startWatching(30);
  playback.pause();
  pass(60);
  playback.play();
  player.runDry();
  pass(10);
  player.currentTime = 9;
  pass(0.25);
  expect(state().head.watchedSec).toBe(0);
  expect(player.currentTime).toBe(0);
});

test('a stream that runs dry is reported within 15 seconds, but a paused one never is', () => {
  const { playback, player, onStallChange } = startWatching(180);
  playback.pause();
  pass(600);
  expect(onStallChange).not.toHaveBeenCalled();

  playback.play();
  player.runDry();
  pass(15);
  expect(onStallChange.mock.calls).toEqual([[true]]);
});

test('a slow stream keeps its player and recovers, and only a dead one is given up', () => {
  const { player, onStallChange, onFailure } = startWatching(180);
  player.runDry();
  pass(30);
  player.setStatus('readyToPlay');
  player.play();
  pass(1);
  expect(onStallChange.mock.calls).toEqual([[true], [false]]);
  expect(onFailure).not.toHaveBeenCalled();

  player.runDry();
  pass(60);
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('progress that sync brings moves a video that has not begun, but not one that has', () => {
  const { playback, player, state, saves } = sitDown(10);
  player.load(180);
  playback.adopt({ positionSec: 50, watchedSec: 60, isGated: true });
  pass(1);
  expect([player.currentTime, saves()]).toEqual([50, []]);

  playback.play();
  playback.adopt({ positionSec: 100, watchedSec: 170, isGated: false });
  pass(1);
  expect(state()).toMatchObject({ head: { positionSec: 51, watchedSec: 170 }, isGated: false });
});

test('a second source plays on from the same second, even near the end', () => {
  const first = startWatching(30);
  pass(24);
  first.player.setStatus('error');
  first.detach();

  const { player } = first.attachPlayer();
  player.load(30);
  pass(1);
  expect(player.currentTime).toBe(25);
});
