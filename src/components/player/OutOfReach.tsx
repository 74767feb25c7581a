import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from '../common/AppText';
import { Hudhud } from '../common/Hudhud';
import { RetryButton } from '../common/RetryButton';

import type { MediaSubject } from '@/domain/download';

/** In place of a video or a resource that neither the device nor the network can give. */
export const OutOfReach = ({ kind, onRetry }: { kind: MediaSubject['kind']; onRetry(): void }) => {
  const { t } = useTranslator();
  const isOnline = useIsOnline();
  const offlineMessage = kind === 'lesson' ? 'player.connectToWatch' : 'player.connectToOpen';

  return (
    <View role="alert" testID="out-of-reach" className="grow justify-center gap-3 bg-night p-4">
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <View className="rounded-full bg-cream p-2">
          <Hudhud mood="sleep" size={56} />
        </View>
        <AppText variant="label" color={COLORS.white} centered>
          {t(isOnline ? 'player.stopped' : offlineMessage)}
        </AppText>
      </View>
      {isOnline && <RetryButton onPress={onRetry} />}
    </View>
  );
};
