import { parseArgs } from 'node:util';

import { originOf, PORTS } from './addresses';
import { startBackend } from './backend';
import { DEMO_PHONE } from './demoLearner';
import { startExpo } from './expo';
import { findLanAddresses, openBackendTo } from './lan';
import { checkPortIsFree } from './ports';
import { checkPrerequisites } from './prerequisites';
import { stopEverything, stopWhenAsked } from './supervisor';
import { messageOf } from '../../scripts/runCommand';

const checkMachine = async (ports: number[]) => {
  await checkPrerequisites();
  await Promise.all(ports.map(checkPortIsFree));
};

const startForTests = async () => {
  await checkMachine(Object.values(PORTS).filter(port => port !== PORTS.app));
  await startBackend({ keepData: false });
  console.log('The test backend is ready.');
};

const startForDevelopment = async (lan: boolean) => {
  await checkMachine(Object.values(PORTS));
  const lanAddresses = lan ? findLanAddresses() : [];

  console.log('Starting the emulators and loading the sample courses…');
  await startBackend({ keepData: true });
  await openBackendTo(lanAddresses);
  console.log('Building the app…');
  await startExpo({ lan });

  console.log(`\nSabaqabad is ready: ${originOf('app', 'localhost')}`);
  for (const address of lanAddresses) console.log(`In Expo Go: exp://${address}:${PORTS.app}`);
  console.log(`Enter as a guest, sign up with any number, or log in as ${DEMO_PHONE}.`);
  console.log('Ctrl-C stops everything.');
};

const start = async () => {
  const { test, lan } = parseArgs({
    options: { test: { type: 'boolean' }, lan: { type: 'boolean', default: false } },
  }).values;
  await (test ? startForTests() : startForDevelopment(lan));
};

const fail = (error: unknown) => stopEverything(messageOf(error));

stopWhenAsked();
process.on('uncaughtException', fail);
start().catch(fail);
