import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { I18nManager } from 'react-native';

import * as translatorHook from '@/hooks/useTranslator';
import { deviceFiles } from '@/services/files/deviceFiles';

import { App } from './App';
import { aGame, anItem, anOutline } from './tests/unit/builders';
import { FakePlayer } from './tests/unit/fakePlayer';

let mockPlayer;

jest.mock('./global.css', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: () => null }));
jest.mock('expo-audio', () => {
  const methods = ['play', 'pause', 'remove', 'release', 'addListener', 'removeAllListeners'];
  const player = { isLoaded: true, ...Object.fromEntries(methods.map(name => [name, () => {}])) };
  return { setAudioModeAsync: async () => {}, createAudioPlayer: () => player };
});
// This uses the bundler's `require.context`, which Jest lacks.
jest.mock('@/services/audio/guideVoices', () => ({ guideVoice: () => 0 }));

const services = {
  files: deviceFiles,
  media: { getUrl: path => `https://media.example.org/${path}` },
  connect: async () => ({
    fetchRevision: async () => 'one',
    fetchOutline: async () => anOutline('a', 'b'),
    fetchLessonContent: async () => ({
      games: [{ ...aGame('game'), items: [anItem('word')] }],
      resources: [],
    }),
  }),
};

const pass = seconds => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

const tap = async (...testIds) => {
  for (const testId of testIds) {
    fireEvent.press(await screen.findByTestId(testId));
    await pass(0.1);
  }
};

const startFirstLesson = async () => {
  render(<App services={services} />);
  await tap('language-ps', 'go-guest', 'guest-start');
  fireEvent.changeText(screen.getByTestId('name'), 'ګل');
  fireEvent.changeText(screen.getByTestId('age'), '۱۲');
  fireEvent(screen.getByTestId('province'), 'valueChange', 'AF-KAB');
  await tap('save', 'continue');
  act(() => mockPlayer.load(30));
  await tap('play-pause');
};

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  mockPlayer = new FakePlayer();
});

test("with the phone's own modules, a guest goes from Welcome to a finished lesson in Pashto", async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  await startFirstLesson();
  expect(forceRTL).toHaveBeenLastCalledWith(true);

  await pass(26);
  expect(screen.getByTestId('play-games')).toBeDisabled();
  await pass(2);
  await tap('play-games', 'option-yes', 'next');

  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(screen.getByTestId('score')).toHaveTextContent('۱۰۰');
  expect(mockPlayer.isPlaying).toBe(false);
});

test("playing a video through two saves redraws only the player's controls", async () => {
  await startFirstLesson();
  await pass(1);

  // Every component that shows or names anything calls this hook as it renders.
  const { useTranslator } = translatorHook;
  const redrawn = new Set();
  const spy = jest.spyOn(translatorHook, 'useTranslator').mockImplementation(function useSpy() {
    redrawn.add(/at ([A-Z]\w+) \(.*src.(components|screens|navigation)/.exec(new Error().stack)[1]);
    return useTranslator();
  });
  for (let second = 0; second < 11; second++) await pass(1);
  spy.mockRestore();

  expect([...redrawn].sort()).toEqual(['AppText', 'Clock', 'SeekBar']);
});
