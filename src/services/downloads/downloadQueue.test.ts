import { lessonSubject } from '@/domain/download';
import { findDownload, restoreDownloads } from '@/store/downloadsStore';

import {
  auditDownloads,
  deleteAllDownloads,
  deleteDownloads,
  startDownload,
} from './downloadQueue';
import { aGame, aLesson, anItem } from '../../../tests/unit/builders';
import { disk } from '../../../tests/unit/fakeFileSystem';
import { deviceFiles } from '../files/deviceFiles';
import { MissingMediaError } from '../media/mediaStore';
import { listSubjectSources } from '../media/sources';

const SIZES = { 'a.mp4': 1000, 'b.mp4': 2000, '../../x.mp4': 500, 'shared.mp3': 10 };
const [a, b] = ['a', 'b'].map(id => lessonSubject(aLesson(id)));
const games = [{ ...aGame('game'), items: [anItem('shared'), anItem('absent')] }];

// The real queue over the real phone adapter.
const services = {
  files: deviceFiles,
  connect: async () => ({ fetchLessonContent: async () => ({ games, resources: [] }) }),
  media: {
    getUrl: path => path,
    head: async path => SIZES[path] ?? Promise.reject(new MissingMediaError()),
  },
};

const sizesOnDisk = () => [...disk.sizesByUri.values()].sort((x, y) => x - y);

const relaunch = async () => {
  await restoreDownloads();
  await auditDownloads(services);
};

beforeEach(async () => {
  jest.useFakeTimers();
  await deleteAllDownloads(services);
  disk.reset();
  for (const [path, bytes] of Object.entries(SIZES)) disk.responses.set(path, { bytes });
});

test("a lesson's download holds its video and game files, without an item whose file is missing", async () => {
  await startDownload(services, { ...a, bytes: 7 });
  expect(findDownload(a)).toMatchObject({
    status: 'done',
    content: { games: [{ items: [{ id: 'shared' }] }] },
  });
  expect(sizesOnDisk()).toEqual([10, 1000]);
});

test.each([
  ['is cut', { bytes: 500, ends: 'cut' }],
  ['stalls', { bytes: 500, ends: 'never' }],
  ['comes short', { bytes: 500 }],
  ['is a longer page', { bytes: 4000 }],
])('a download that %s fails, leaves no file, and works on retry', async (_, response) => {
  disk.responses.set('a.mp4', response);
  await Promise.all([startDownload(services, a), jest.advanceTimersByTimeAsync(15_000)]);
  expect(findDownload(a).status).toBe('failed');
  expect(sizesOnDisk()).toEqual([]);

  disk.responses.set('a.mp4', { bytes: 1000 });
  await startDownload(services, a);
  expect(findDownload(a).status).toBe('done');
});

test('cancelling a transfer that never settles frees the queue and leaves none of it', async () => {
  disk.responses.set('a.mp4', { bytes: 495, ends: 'never' });
  const both = Promise.all([startDownload(services, a), startDownload(services, b)]);
  await jest.advanceTimersByTimeAsync(100);
  expect([findDownload(a).progress, findDownload(b).status]).toEqual([0.5, 'queued']);

  await deleteDownloads(services, [a]);
  await both;
  expect(findDownload(a)).toBeUndefined();
  expect(sizesOnDisk()).toEqual([10, 2000]);
});

test('a file that two lessons share is fetched once, and stays until both are deleted', async () => {
  await Promise.all([a, a, b].map(subject => startDownload(services, subject)));
  expect(disk.fetched).toEqual(['shared.mp3', 'a.mp4', 'b.mp4']);
  await deleteDownloads(services, [a]);
  expect(sizesOnDisk()).toEqual([10, 2000]);
  await deleteDownloads(services, [b]);
  expect(sizesOnDisk()).toEqual([]);
});

test("a catalog path cannot lead out of the app's folder", async () => {
  await startDownload(services, { ...a, kind: 'audio', path: '../../x.mp4' });
  expect([...disk.sizesByUri.keys()]).toEqual([
    expect.stringMatching(/documents\/downloads\/[0-9a-f]{32}\.mp4$/),
  ]);
});

test("a download still plays first after the app's folder has moved", async () => {
  await startDownload(services, a);
  disk.moveTo('file:///app-2');
  await relaunch();
  expect(await listSubjectSources(services, a)).toEqual([
    expect.stringContaining('file:///app-2/'),
    'a.mp4',
  ]);
});

test('a download stays first when its stated size is corrected, but not when its file is replaced', async () => {
  await startDownload(services, { ...a, bytes: 7 });
  expect((await listSubjectSources(services, a))[0]).toMatch(/^file:/);
  expect((await listSubjectSources(services, { ...a, path: 'b.mp4' }))[0]).toBe('b.mp4');
});

test('at launch, a download that lost a file is offered again, and strays are removed', async () => {
  await Promise.all([startDownload(services, a), startDownload(services, b)]);
  const { localUri } = findDownload(a).files.at(-1);
  await deviceFiles.rename(localUri, `${localUri}.part`);
  await relaunch();
  expect([findDownload(a).status, findDownload(b).status]).toEqual(['failed', 'done']);
  expect(sizesOnDisk()).toEqual([10, 2000]);
});
