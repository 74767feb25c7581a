import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { HudhudPortrait } from '@/components/common/Hudhud';
import { Row } from '@/components/common/Row';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { useGreeting } from '@/hooks/useGreeting';
import { useTranslator } from '@/hooks/useTranslator';
import { enterAsGuest } from '@/services/account/accountActions';

export const GuestScreen = () => {
  const { t } = useTranslator();
  useGreeting('guest');

  return (
    <Screen>
      <Header title={t('guest.title')} guidance="guest" hasMute />
      <ScreenBody>
        <View className="grow justify-center gap-4">
          <HudhudPortrait mood="cheer" />
          <Row icon="phone-portrait" title={t('guest.thisPhoneOnly')} />
          <Row icon="person-add" title={t('guest.accountLater')} />
        </View>
        <Button
          testID="guest-start"
          icon="footsteps"
          label={t('guest.start')}
          onPress={enterAsGuest}
        />
      </ScreenBody>
    </Screen>
  );
};
