import { makeFonts } from './fonts';
import { makeIcons } from './icons';
import { makeSounds } from './sounds';
import { makeVoices } from './voices';

const MAKERS = new Map([
  ['fonts', makeFonts],
  ['voices', makeVoices],
  ['sounds', makeSounds],
  ['icons', makeIcons],
]);

const makeAssets = async (requestedKinds: string[]) => {
  const allKinds = [...MAKERS.keys()];
  for (const kind of requestedKinds.length > 0 ? requestedKinds : allKinds) {
    const make = MAKERS.get(kind);
    if (!make) throw new Error(`Usage: npm run make:assets [${allKinds.join('|')}]`);
    await make();
  }
};

makeAssets(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
