import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { SyncSign } from './SyncSign';
import { AppText } from '../common/AppText';
import { Dialog } from '../common/Dialog';
import { GuideButton } from '../common/GuideButton';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { LanguageChoice } from '../common/LanguageChoice';

import type { Navigation } from '@/navigation/types';

export const VillageBar = memo(({ totalScore }: { totalScore: number }) => {
  const navigation = useNavigation<Navigation>();
  const { t, formatList, formatNumber } = useTranslator();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const closeLanguages = () => setIsChoosingLanguage(false);

  return (
    <View className="flex-row flex-wrap justify-between gap-1 px-2.5 pt-3">
      <View className="flex-row gap-1">
        <View>
          <IconButton
            testID="go-profile"
            icon="person"
            label={t('profile.title')}
            onPress={() => navigation.navigate('Profile')}
          />
          <SyncSign />
        </View>
        <Pressable
          role="button"
          aria-label={formatList(t('progress.totalScore'), formatNumber(totalScore))}
          testID="go-progress"
          onPress={() => navigation.navigate('Progress')}
          className="min-h-12 flex-row items-center gap-1.5 rounded-full bg-white px-3 shadow-card active:opacity-60"
        >
          <Icon name="trophy" size={22} color={COLORS.star} />
          <AppText testID="total-score" variant="heading">
            {formatNumber(totalScore)}
          </AppText>
        </Pressable>
      </View>
      <View className="flex-row gap-1">
        <IconButton
          testID="change-language"
          icon="language"
          label={t('common.language')}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <IconButton
          testID="go-downloads"
          icon="download"
          label={t('downloads.title')}
          onPress={() => navigation.navigate('Downloads')}
        />
        <GuideButton guidance="village" />
      </View>
      {isChoosingLanguage && (
        <Dialog title={t('common.chooseLanguage')} onClose={closeLanguages}>
          <LanguageChoice onChosen={closeLanguages} />
        </Dialog>
      )}
    </View>
  );
});
VillageBar.displayName = 'VillageBar';
