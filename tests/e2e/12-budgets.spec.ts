import { expect, test } from '@playwright/test';

import { originOf } from '../../dev/stack/addresses';
import budgets from '../../performance-budget.json';
import { closeDevices } from '../../scripts/bench/device/device';
import { measureFirstVisit } from '../../scripts/bench/measures/firstVisit';
import { measureLaunchReads } from '../../scripts/bench/measures/launchReads';

test.afterEach(closeDevices);

test('a first visit, to the end of the first lesson, stays within its bytes', async () => {
  const [{ value: bytes }] = await measureFirstVisit(originOf('app'));

  // Nothing would be counted if the browser went round the proxy.
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(budgets.firstVisitBytes);
});

test('a signed-in launch, with nothing new, stays within its Firestore reads', async () => {
  const [{ value: reads }] = await measureLaunchReads(originOf('app'));

  expect(reads).toBeLessThanOrEqual(budgets.launchReads);
});
