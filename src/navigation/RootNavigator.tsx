import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useBackgroundSync } from '@/hooks/useSync';
import { useTranslator } from '@/hooks/useTranslator';
import { GuestScreen } from '@/screens/GuestScreen';
import { VillageScreen } from '@/screens/VillageScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { useLearnerStore } from '@/store/learnerStore';
import { useSessionStore } from '@/store/sessionStore';

import { loadLater, useLaterScreens } from './loadLater';
import { ShieldedStack } from './ShieldedStack';

import type { Routes } from './types';
import type { ComponentProps } from 'react';

const Stack = createNativeStackNavigator<Routes>();

const DownloadsScreen = loadLater(screens => screens.DownloadsScreen);
const GameScreen = loadLater(screens => screens.GameScreen);
const LessonScreen = loadLater(screens => screens.LessonScreen);
const PathScreen = loadLater(screens => screens.PathScreen);
const ProfileScreen = loadLater(screens => screens.ProfileScreen);
const ProgressScreen = loadLater(screens => screens.ProgressScreen);
const ResultsScreen = loadLater(screens => screens.ResultsScreen);
const SignInScreen = loadLater(screens => screens.SignInScreen);

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};

/** A browser's Back button works, yet every screen has one address, so its history names no lesson. */
const ONE_ADDRESS: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

/** Otherwise iOS takes a drag along the seek bar for a swipe back. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

const shieldNewScreens = (props: ComponentProps<typeof ShieldedStack>) => (
  <ShieldedStack {...props} />
);

const useStage = () => {
  const hasLearner = useLearnerStore(state => state.learner !== null);
  const isSettingUp = useSessionStore(state => state.isSettingUp);
  if (!hasLearner) return 'arriving';
  return isSettingUp ? 'settingUp' : 'learning';
};

/** Each stage has its own screens, and opens at the first of them. */
export const RootNavigator = () => {
  const { direction } = useTranslator();
  const stage = useStage();
  useBackgroundSync();
  useLaterScreens();

  return (
    <NavigationContainer
      direction={direction}
      documentTitle={{ enabled: false }}
      linking={ONE_ADDRESS}
      theme={THEME}
    >
      <Stack.Navigator layout={shieldNewScreens} screenOptions={{ headerShown: false }}>
        {stage === 'arriving' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Guest" component={GuestScreen} />
          </>
        )}
        {stage === 'learning' && (
          <>
            <Stack.Screen name="Village" component={VillageScreen} />
            <Stack.Screen name="Path" component={PathScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} options={EDGE_SWIPE_ONLY} />
            <Stack.Screen name="Game" component={GameScreen} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="Downloads" component={DownloadsScreen} />
          </>
        )}
        <Stack.Group navigationKey={stage}>
          {stage !== 'arriving' && <Stack.Screen name="Profile" component={ProfileScreen} />}
          {stage !== 'settingUp' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
