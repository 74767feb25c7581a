import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useTranslator } from '@/hooks/useTranslator';
import { dismissStorageProblem, useStorageStore } from '@/store/storage';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';

import type { PropsWithChildren } from 'react';

/** Tells of a lost connection or a storage fault, in a strip above whichever screen is showing. */
export const DeviceNotices = ({ children }: PropsWithChildren) => {
  const { t } = useTranslator();
  const isOnline = useIsOnline();
  const storageProblem = useStorageStore(state => state.problem);
  const { top } = useSafeAreaInsets();

  return (
    <>
      {(!isOnline || storageProblem) && (
        <View className="bg-line" style={{ paddingTop: top }}>
          {!isOnline && (
            <View
              role="status"
              testID="offline"
              className="flex-row items-center justify-center gap-2 py-0.5"
            >
              <Icon name="cloud-offline" size={16} color={COLORS['muted-strong']} />
              <AppText variant="caption" color={COLORS['muted-strong']}>
                {t('notice.offline')}
              </AppText>
            </View>
          )}
          {storageProblem && (
            <View className="flex-row items-center bg-danger-soft py-1 ps-4">
              <View className="flex-1">
                <Notice inline testID="storage-problem">
                  {t(`notice.${storageProblem}`)}
                </Notice>
              </View>
              <IconButton
                bare
                icon="close"
                label={t('common.close')}
                onPress={dismissStorageProblem}
              />
            </View>
          )}
        </View>
      )}
      {/* Measures the safe area again, since the strip may have taken the top of it. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
};
