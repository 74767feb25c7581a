import path from 'node:path';

import { generateSW } from 'workbox-build';

import { HASHED_FILE } from './hashedFile';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** Adds `sw.js`, which stores the whole app at the first visit, to an export for the web alone. */
export const writeServiceWorker = async (webFolder: string): Promise<void> => {
  const { warnings } = await generateSW({
    swDest: path.join(webFolder, 'sw.js'),
    globDirectory: webFolder,
    globPatterns: ['**/*'],
    // The default would skip the fonts and pictures that Expo puts under assets/node_modules.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    // Taken from the browser's cache, so that the first visit pays for each file once.
    dontCacheBustURLsMatching: HASHED_FILE,
    navigateFallback: 'index.html',
    // The first worker serves the open page at once. A later one waits until the old release's
    // pages have closed, as they may still need chunks that the host no longer has.
    clientsClaim: true,
    skipWaiting: false,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // A file that was left out would be missed only offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
};
