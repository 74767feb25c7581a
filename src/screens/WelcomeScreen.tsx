import { ScrollView, View } from 'react-native';

import { Kite } from '@/components/art/Kite';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { GuideButton } from '@/components/common/GuideButton';
import { Hero } from '@/components/common/Hero';
import { HudhudPortrait } from '@/components/common/Hudhud';
import { LanguageChoice } from '@/components/common/LanguageChoice';
import { MuteButton } from '@/components/common/MuteButton';
import { Placed, Scenery } from '@/components/common/Scenery';
import { Screen } from '@/components/common/Screen';
import { COLORS } from '@/constants/theme';
import { useGreeting } from '@/hooks/useGreeting';
import { useTranslator } from '@/hooks/useTranslator';

import type { ScreenProps } from '@/navigation/types';

const KITES = (
  <Scenery>
    <Placed x={13} y={46}>
      <Kite size={80} tone="red" tilt={16} />
    </Placed>
    <Placed x={88} y={54}>
      <Kite size={56} tone="teal" tilt={-14} />
    </Placed>
  </Scenery>
);

const CORNERS = (
  <>
    <GuideButton guidance="welcome" />
    <MuteButton />
  </>
);

export const WelcomeScreen = ({ navigation }: ScreenProps<'Welcome'>) => {
  const { t } = useTranslator();
  useGreeting('welcome');

  return (
    <Screen layout="hero">
      <ScrollView contentContainerClassName="grow">
        <Hero decoration={KITES} corners={CORNERS}>
          <HudhudPortrait mood="idle" />
          <AppText role="heading" variant="display" color={COLORS.white} centered>
            {t('app.name')}
          </AppText>
          <AppText color={COLORS.white} centered>
            {t('welcome.greeting')}
          </AppText>
        </Hero>
        <View className="gap-3 p-4">
          <AppText variant="label" centered>
            {t('common.chooseLanguage')}
          </AppText>
          <View className="pb-1">
            <LanguageChoice />
          </View>
          <Button
            testID="go-sign-up"
            icon="person-add"
            label={t('welcome.signUp')}
            onPress={() => navigation.navigate('SignIn', { intent: 'signUp' })}
          />
          <Button
            testID="go-login"
            variant="plain"
            icon="log-in"
            label={t('welcome.login')}
            onPress={() => navigation.navigate('SignIn', { intent: 'login' })}
          />
          <Button
            testID="go-guest"
            variant="quiet"
            icon="footsteps"
            label={t('welcome.guest')}
            onPress={() => navigation.navigate('Guest')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
};
