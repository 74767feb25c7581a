import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { VillageButton } from '@/components/common/VillageButton';
import { DeleteDownloadsDialog } from '@/components/downloads/DeleteDownloadsDialog';
import { FileRow } from '@/components/downloads/FileRow';
import { SpaceSummary } from '@/components/downloads/SpaceSummary';
import { downloadKey } from '@/domain/download';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { deleteAllDownloads } from '@/services/downloads/downloadQueue';
import { useDownloadsStore } from '@/store/downloadsStore';

import type { ScreenProps } from '@/navigation/types';

export const DownloadsScreen = ({ navigation }: ScreenProps<'Downloads'>) => {
  const services = useServices();
  const { t } = useTranslator();
  const subjects = useDownloadsStore(
    useShallow(state => [...state.downloads.values()].map(download => download.subject))
  );
  const [isAsking, setIsAsking] = useState(false);

  const deleteAll = () => {
    setIsAsking(false);
    void deleteAllDownloads(services);
  };

  return (
    <Screen>
      <Header title={t('downloads.title')} guidance="downloads" />
      {subjects.length === 0 ? (
        <EmptyState title={t('downloads.emptyTitle')} hint={t('downloads.emptyHint')}>
          <SpaceSummary />
          <VillageButton onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <>
          <FlashList
            data={subjects}
            renderItem={({ item }) => <FileRow key={downloadKey(item)} subject={item} />}
            keyExtractor={downloadKey}
            ListHeaderComponent={
              <View className="px-4 pb-4 pt-2">
                <SpaceSummary />
              </View>
            }
          />
          <View className="px-4 pb-4 pt-2">
            <Button
              testID="delete-all"
              variant="danger"
              icon="trash"
              label={t('downloads.deleteAll')}
              onPress={() => setIsAsking(true)}
            />
          </View>
        </>
      )}
      {isAsking && (
        <DeleteDownloadsDialog
          title={t('downloads.deleteAllTitle')}
          onConfirm={deleteAll}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
};
