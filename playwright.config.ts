import { defineConfig } from '@playwright/test';

import { originOf } from './dev/stack/addresses';
import { chromiumLaunchOptions } from './dev/stack/chromium';

const server = (script: string, url: string) => ({
  // Not the tsx command, which kills a script that is slow to answer a signal.
  command: `node --import tsx ${script}`,
  url,
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 60_000 } as const,
});

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: { launchOptions: chromiumLaunchOptions() },
  projects: [
    { name: 'rules', testDir: 'tests/rules' },
    { name: 'functions', testDir: 'tests/functions' },
    { name: 'tools', testDir: 'tests/tools' },
    {
      name: 'e2e',
      testDir: 'tests/e2e',
      use: {
        baseURL: originOf('app', 'localhost'),
        viewport: { width: 360, height: 760 },
      },
    },
  ],
  webServer:
    process.env.STACK_RUNNING === '1'
      ? []
      : [
          server('dev/stack/start.ts --test', `${originOf('devServer')}/ready`),
          server('dev/stack/serveExport.ts', originOf('app')),
        ],
});
