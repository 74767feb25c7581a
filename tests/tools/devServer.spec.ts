import { expect, test } from '@playwright/test';

import { sampleCatalog } from '../../dev/samples/catalog';
import { originOf } from '../../dev/stack/addresses';

const MEDIA = `${originOf('devServer')}/media`;
const [lesson] = sampleCatalog.lessons;

test('asking the dev server for part of a video gives that part', async ({ request }) => {
  const response = await request.get(`${MEDIA}/${lesson?.videoPath}`, {
    headers: { Range: 'bytes=10-19' },
  });

  expect(response.status()).toBe(206);
  expect(response.headers()['content-range']).toBe(`bytes 10-19/${lesson?.videoBytes}`);
});

test('asking it for a missing file gives a 404 that another origin may read', async ({
  request,
}) => {
  const response = await request.head(`${MEDIA}/missing.mp4`);

  expect(response.status()).toBe(404);
  expect(response.headers()['access-control-allow-origin']).toBe('*');
});
