import { reachesGate, resumePosition } from './video';

test.each([
  [27, 30, true],
  [26.99, 30, false],
  [11.7, 13, true],
  [0, 0, false],
  [10, NaN, false],
])('watching %p seconds of %p reaches the gate: %p', (watched, duration, expected) =>
  expect(reachesGate(watched, duration)).toBe(expected)
);

test.each([
  [135, 135],
  [169, 169],
  [170, 0],
  [172, 0],
  [500, 0],
])('resuming a 3:00 video saved at %i starts at %i', (saved, expected) =>
  expect(resumePosition(saved, 180)).toBe(expected)
);
