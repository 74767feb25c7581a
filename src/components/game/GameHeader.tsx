import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from '../common/AppText';
import { GuideButton } from '../common/GuideButton';
import { IconButton } from '../common/IconButton';
import { Meter } from '../common/Meter';

import type { Game } from '@/domain/catalog';

const GUIDANCE = { match_image: 'matchImage', listen_choose: 'listenChoose' } as const;

interface GameHeaderProps {
  kind: Game['kind'];
  answered: number;
  left: number;
}

export const GameHeader = memo(({ kind, answered, left }: GameHeaderProps) => {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const total = answered + left;
  const done = Math.min(answered + 1, total);

  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <IconButton
        testID="back"
        icon="close"
        label={t('common.close')}
        onPress={navigation.goBack}
      />
      <Meter share={done / Math.max(total, 1)} color={COLORS.success} className="grow" />
      <AppText testID="turn-count" variant="label" confined>
        {t('common.outOf', { done, total })}
      </AppText>
      <GuideButton guidance={GUIDANCE[kind]} />
    </View>
  );
});
GameHeader.displayName = 'GameHeader';
