import { adminFirestore } from './adminFirestore';
import { seedDemoLearner } from './demoLearner';
import { startDevServer } from './devServer';
import { startEmulators, withoutTriggers } from './emulators';
import { startMailCatcher } from './mailCatcher';
import { restoreSignIns } from './restoreSignIns';
import { seedCatalog } from './seedCatalog';
import { sampleCatalog } from '../samples/catalog';

/** Everything that the app talks to, filled with the sample courses and the demo learner. */
export const startBackend = async (options: { keepData: boolean }): Promise<void> => {
  const devServer = await startDevServer(await startMailCatcher());
  await startEmulators(options);
  await restoreSignIns();

  const db = adminFirestore();
  await withoutTriggers(() => seedCatalog(db, sampleCatalog));
  await seedDemoLearner(db);
  devServer.announceReady();
};
