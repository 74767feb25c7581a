import { describeFault } from './fault';
import { findFieldFaults } from './fieldFaults';
import { findGameFaults } from './gameFaults';
import { findMediaFaults } from './mediaFaults';
import { findOrphanFaults } from './orphanFaults';
import { findRepeatFaults } from './repeatFaults';
import { readCatalog } from './storedCatalog';
import { openDatabase, openMediaStore } from './target';
import { runCommand } from '../runCommand';

// Media comes last, so that a host that is down hides no other fault.
const CHECKS = [
  findFieldFaults,
  findOrphanFaults,
  findRepeatFaults,
  findGameFaults,
  findMediaFaults,
];

runCommand(async () => {
  const db = openDatabase();
  const media = openMediaStore();
  const catalog = await readCatalog(db);

  let faultCount = 0;
  for (const check of CHECKS) {
    const faults = await check(catalog, media);
    for (const fault of faults) console.log(describeFault(fault));
    faultCount += faults.length;
  }

  console.log(`Documents: ${Object.values(catalog).flat().length}. Faults: ${faultCount}.`);
  if (faultCount > 0) process.exitCode = 1;
});
