import pWaitFor from 'p-wait-for';

import { originOf, PORTS } from './addresses';
import { DEV_FOLDER } from './folders';
import { supervise } from './supervisor';
import { OFFLINE_EXPO_ENV } from '../../scripts/export/expoExport';

const fetchPage = () => fetch(originOf('app')).then(response => response.text());

/** Metro builds a bundle only when it is asked for, so this asks as a browser would. */
const buildWebBundle = async () => {
  await pWaitFor(() => fetchPage().then(Boolean, () => false), { interval: 500 });
  const script = (await fetchPage()).match(/<script src="([^"]+\.bundle[^"]*)"/)?.[1];
  const bundle = script ? await fetch(new URL(script, originOf('app'))) : undefined;
  if (!bundle?.ok) throw new Error('The web bundle did not build. The cause is printed above.');
  await bundle.arrayBuffer();
};

export const startExpo = async ({ lan }: { lan: boolean }): Promise<void> => {
  supervise(
    'Expo',
    ['expo', 'start', '--go', `--port=${PORTS.app}`, lan ? '--lan' : '--localhost'],
    { cwd: DEV_FOLDER, env: OFFLINE_EXPO_ENV, preferLocal: true }
  ).on('line', console.log);
  await buildWebBundle();
};
