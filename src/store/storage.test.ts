import { aProfile, aRecord } from '../../tests/unit/builders';
import formatOne from '../../tests/unit/storedFormat1.json';

/** A fresh start of the app, with this in its storage. */
const launch = async (stored = {}) => {
  jest.resetModules();
  const disk = jest.requireMock('@react-native-async-storage/async-storage');
  await disk.multiSet(Object.entries(stored));
  const modules = [
    'storage',
    'sessionStore',
    'learnerStore',
    'catalogStore',
    'downloadsStore',
    'listeningPositions',
  ];
  const app = Object.assign({}, ...modules.map(name => jest.requireActual(`./${name}`)));
  await Promise.all([app.restoreSession(() => 'ps'), app.restoreCatalog(), app.restoreDownloads()]);
  return {
    ...app,
    disk,
    contents: async () => Object.fromEntries(await disk.multiGet(await disk.getAllKeys())),
    lessonIds: () => [...app.useLearnerStore.getState().records.keys()],
    problem: () => app.useStorageStore.getState().problem,
  };
};

const STORED = Object.fromEntries(
  Object.entries(formatOne).map(([key, value]) => [key, JSON.stringify(value)])
);
const account = formatOne['learner/+93701234567/profile'].data.profile;
const dirty = lessonId => aRecord(lessonId, { dirty: true });

test('what format 1 stored opens whole', async () => {
  const app = await launch(STORED);
  const { learner, records } = app.useLearnerStore.getState();
  expect(app.problem()).toBeNull();
  expect(learner).toEqual(formatOne['learner/+93701234567/profile'].data);
  expect(records.get('a')).toEqual(formatOne['learner/+93701234567/progress/a'].data);
  expect(app.allDownloads()).toEqual([formatOne['download/lesson/a'].data]);
  expect(app.useCatalogStore.getState().curriculum.courses.dari.steps[0].lesson).toEqual(
    formatOne.catalog.data.outline.lessons[0]
  );
  expect(await app.readListeningPosition(account, 'words')).toBe(12);
});

test.each(Object.keys(STORED).filter(key => !key.includes('listening')))(
  'launching with %s cut short sets it aside and loses nothing else',
  async key => {
    const cutShort = STORED[key].slice(0, -9);
    const app = await launch({ ...STORED, [key]: cutShort });
    const contents = await app.contents();
    expect(app.problem()).toBe('damaged');
    expect(Object.values(contents)).toContain(cutShort);
    expect(Object.keys(STORED).filter(each => !(each in contents))).toEqual([key]);
    expect((await launch(contents)).problem()).toBeNull();
  }
);

test("a damaged record makes the next sync pull the account's progress again", async () => {
  const app = await launch({
    ...STORED,
    'learner/+93701234567/progress/a': '{"version":1,"data":{}}',
  });
  expect(app.useLearnerStore.getState().learner.pulledUpTo).toBe(0);
});

test('a guest whose profile is damaged gets their progress back with the Guest button', async () => {
  const first = await launch();
  await first.openSession(aProfile('guest'));
  await first.saveRecords(aProfile('guest'), [dirty('a')]);

  const app = await launch({ ...(await first.contents()), 'learner/guest/profile': '{' });
  await app.openSession(aProfile('new guest'));
  expect(app.lessonIds()).toEqual(['a']);
});

test('a write that is refused is reported, and made good with the next one', async () => {
  const app = await launch(STORED);
  app.disk.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await app.saveRecords(account, [dirty('b')])).toBe(false);
  expect(app.problem()).toBe('full');

  await app.saveRecords(account, [dirty('c')]);
  expect(app.problem()).toBeNull();
  expect((await launch(await app.contents())).lessonIds().sort()).toEqual(['a', 'b', 'c']);
});

test("signing in to a number's new account clears what its deleted one left", async () => {
  const app = await launch(STORED);
  await app.closeSession();
  await app.openSession(account);
  expect(app.lessonIds()).toEqual(['a']);

  await app.openSession(aProfile('new uid', account.phone));
  expect(app.lessonIds()).toEqual([]);
  expect((await launch(await app.contents())).lessonIds()).toEqual([]);
});
