import { createMediaStore, MissingMediaError } from './mediaStore';

const store = createMediaStore('https://media.example.org/courses/');

const answerWith = (status, headers = {}) => {
  globalThis.fetch = async () => ({
    status,
    ok: status < 300,
    headers: new Map(Object.entries(headers)),
  });
};

test.each([
  ['/videos/a.mp4', 'videos/a.mp4'],
  ['videos\\a b.mp4', 'videos/a%20b.mp4'],
  ['../../secret?x=1#y', 'secret%3Fx%3D1%23y'],
  ['%2e%2e/a', '%252e%252e/a'],
])("the path %p stays under the host's folder", (path, expected) => {
  expect(store.getUrl(path)).toBe(`https://media.example.org/courses/${expected}`);
});

test('asking for a size gives the length that the host states', async () => {
  answerWith(200, { 'content-length': '1234', 'content-type': 'video/mp4' });
  await expect(store.head('a.mp4')).resolves.toBe(1234);
});

test.each([
  [404, {}, true],
  [503, {}, false],
  [200, {}, false],
  [200, { 'content-length': '80', 'content-type': 'text/html' }, false],
])(
  'asking for a size fails on %i with %p; the file counts as missing: %p',
  async (status, headers, isMissing) => {
    answerWith(status, headers);
    const error = await store.head('a.mp4').catch(thrown => thrown);
    expect(error).toBeInstanceOf(Error);
    expect(error instanceof MissingMediaError).toBe(isMissing);
  }
);
