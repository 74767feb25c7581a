import { expect } from '@playwright/test';

import { CLIENTS, DOCUMENTS, test } from './fixtures';

const PUBLIC = {
  'catalog/revision': ['get'],
  'courses/live': ['get'],
  'units/live': ['get', 'list'],
  'lessons/live': ['get'],
  'resources/live': ['get'],
  'games/live': ['get'],
  'gameItems/live': ['get'],
};

const ALLOWED = {
  signedOut: PUBLIC,
  stranger: PUBLIC,
  owner: {
    ...PUBLIC,
    'profiles/owner': ['get', 'update'],
    'profiles/owner/progress/live': ['get', 'list'],
  },
};

for (const client of CLIENTS) {
  test(`trying every operation on every collection, as ${client}, passes only those listed`, async ({
    project,
  }) => {
    for (const path of Object.keys(DOCUMENTS)) {
      const allowed = await project.allowedOn(project[client], path);
      expect.soft(allowed, path).toEqual(ALLOWED[client][path] ?? []);
    }
  });
}
