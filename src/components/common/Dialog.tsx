import { Modal, ScrollView, View } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from './AppText';
import { Directional } from './Directional';
import { IconButton } from './IconButton';
import { TapShield } from './TapShield';

import type { PropsWithChildren } from 'react';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** Shown for as long as it is mounted. */
export const Dialog = ({ title, onClose, children }: DialogProps) => {
  const { t, direction } = useTranslator();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Directional direction={direction} className="flex-1 bg-night/60">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-center px-4 py-12"
        >
          <View className="w-full max-w-column gap-3 self-center rounded-sheet bg-background p-4">
            <View className="flex-row items-center gap-2">
              <AppText role="heading" variant="title" confined className="flex-1 px-1">
                {title}
              </AppText>
              <IconButton testID="close" icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </ScrollView>
        <TapShield />
      </Directional>
    </Modal>
  );
};
