import { checkSettings } from './env';

const settings = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' project ',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_MEDIA_BASE_URL: 'https://media.example.org/courses',
};

test('checking whole settings gives them back trimmed', () => {
  expect(checkSettings(settings).firebase).toEqual({
    apiKey: 'key',
    projectId: 'project',
    appId: 'app',
  });
});

test.each(Object.keys(settings))('checking settings without %s names it', name => {
  for (const value of [undefined, ' ']) {
    expect(() => checkSettings({ ...settings, [name]: value })).toThrow(`${name} is missing`);
  }
});

test('checking a media address that is not HTTPS names it', () => {
  expect(() =>
    checkSettings({ ...settings, EXPO_PUBLIC_MEDIA_BASE_URL: 'http://media.example.org' })
  ).toThrow('EXPO_PUBLIC_MEDIA_BASE_URL must be an https://');
});
