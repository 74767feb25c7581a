import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from './AppText';
import { GuideButton } from './GuideButton';
import { IconButton } from './IconButton';
import { MuteButton } from './MuteButton';

import type { Guidance } from '@/services/audio/guideVoices';

interface HeaderProps {
  title: string;
  guidance: Guidance;
  hasBack?: boolean;
  hasMute?: boolean;
}

export const Header = ({ title, guidance, hasBack = true, hasMute }: HeaderProps) => {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      {hasBack && (
        <IconButton
          testID="back"
          icon="arrow-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <AppText role="heading" variant="title" confined className="flex-1 px-1">
        {title}
      </AppText>
      {hasMute && <MuteButton />}
      <GuideButton guidance={guidance} />
    </View>
  );
};
