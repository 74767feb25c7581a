import path from 'node:path';

import { execa } from 'execa';

import { CALLS } from '@/domain/calls';

import { originOf, PROJECT_ID } from './addresses';
import { DEV_FOLDER, ROOT_FOLDER } from './folders';
import { prepareOfflineCli } from './offlineCli';
import { requestJson } from './request';
import { writeSecrets } from './secrets';
import { adopt, supervise } from './supervisor';

const HUB = originOf('emulatorHub');

const buildFunctions = async () => {
  const { failed, all } = await execa('npm', ['run', 'build', '-w', 'functions'], {
    cwd: ROOT_FOLDER,
    all: true,
    reject: false,
  });
  if (failed) throw new Error(`${all}\nThe functions did not build. The cause is printed above.`);
};

/** The CLI says that all is ready even when the functions threw as they loaded. */
const checkFunctionsLoaded = async () => {
  const { backends } = await requestJson<{ backends: { functionTriggers: { name: string }[] }[] }>(
    `${originOf('functions')}/backends`
  );
  const loaded = backends.flatMap(backend => backend.functionTriggers.map(({ name }) => name));
  const missing = Object.keys(CALLS).filter(name => !loaded.includes(name));
  if (missing.length > 0) throw new Error(`These functions did not load: ${missing.join(', ')}.`);
};

export const startEmulators = async ({ keepData }: { keepData: boolean }): Promise<void> => {
  await buildFunctions();
  await writeSecrets();

  const folder = path.join(DEV_FOLDER, '.firebase', keepData ? 'dev' : 'test');
  const output = supervise(
    'The Firebase CLI',
    [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${path.join(ROOT_FOLDER, 'firebase.json')}`,
      '--log-verbosity=QUIET',
      ...(keepData ? ['--import=data', '--export-on-exit'] : []),
    ],
    {
      cwd: folder,
      env: {
        ...(await prepareOfflineCli(folder)),
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        // Through a file, not a port that is open to the network, and with time for a busy machine.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    }
  );
  output.on('line', line => line.includes('"severity":"DEBUG"') || console.log(line));
  await new Promise<void>(resolve =>
    output.on('line', line => line.includes('All emulators ready') && resolve())
  );

  const { firestore } = await requestJson<{ firestore: { pid: number } }>(`${HUB}/emulators`);
  adopt('The Firestore emulator', firestore.pid);
  await checkFunctionsLoaded();
};

/** For bulk writes, which would otherwise run the revision trigger once for each document. */
export const withoutTriggers = async (work: () => Promise<void>): Promise<void> => {
  await requestJson(`${HUB}/functions/disableBackgroundTriggers`, { method: 'PUT' });
  await work();
  await requestJson(`${HUB}/functions/enableBackgroundTriggers`, { method: 'PUT' });
};
