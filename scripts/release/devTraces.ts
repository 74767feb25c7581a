import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_FOLDER } from '../../dev/stack/folders';

import type { Verdict } from './verdict';

/** Text that survives minifying and compiling to bytecode, by the file of dev/ that it betrays. */
const MARKS = {
  'app/overrides.ts': 'devOverrides',
  'app/SmsInbox.tsx': 'Development SMS',
  'app/emulatorBackend.ts': 'the-emulators-take-any-key',
  'stack/addresses.ts': 'demo-sabaqabad',
  'stack/adminFirestore.ts': 'METADATA_SERVER_DETECTION',
  'stack/demoLearner.ts': '+93700000001',
  'stack/secrets.ts': '@sms.example',
  'samples/teaching/dariWords.ts': 'cloud-with-rain',
};

const CODE_FILE = /\.(js|hbc|html)$/;

const holds = (file: string, mark: string) => readFileSync(file).includes(mark);

/** A mark that dev/ has dropped would never be found, whatever was shipped. */
export const checkMarks = (): Verdict => ({
  claim: 'Each mark that is searched for is still in dev/',
  faults: Object.entries(MARKS)
    .filter(([source, mark]) => !holds(path.join(DEV_FOLDER, source), mark))
    .map(([source, mark]) => `dev/${source} no longer has "${mark}"`),
});

export const checkNoDevTraces = (bundleName: string, folder: string): Verdict => {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(file =>
    CODE_FILE.test(file)
  );
  const traces = files.flatMap(file =>
    Object.entries(MARKS)
      .filter(([, mark]) => holds(path.join(folder, file), mark))
      .map(([source, mark]) => `${file} has "${mark}" from dev/${source}`)
  );
  return {
    claim: `The ${bundleName} bundle holds nothing from dev/`,
    faults: files.length > 0 ? traces : [`${folder} has no code`],
  };
};
