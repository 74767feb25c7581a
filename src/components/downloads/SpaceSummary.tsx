import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { totalBytes } from '@/domain/download';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { useDownloadsStore } from '@/store/downloadsStore';

import { Notice } from '../common/Notice';
import { Row } from '../common/Row';

export const SpaceSummary = () => {
  const { files } = useServices();
  const { t, formatBytes } = useTranslator();
  const canStoreFiles = useDownloadsStore(state => state.canStoreFiles);
  const usedBytes = useDownloadsStore(({ downloads }) =>
    totalBytes(
      [...downloads.values()].flatMap(download =>
        download.status === 'done' ? download.files : []
      )
    )
  );
  const { data: freeBytes } = useQuery({
    queryKey: ['freeBytes', usedBytes],
    queryFn: files.freeBytes,
    enabled: canStoreFiles,
    networkMode: 'always',
    placeholderData: keepPreviousData,
  });

  if (!canStoreFiles) return <Notice>{t('downloads.noStorage')}</Notice>;
  return (
    <Row
      testID="space"
      icon="phone-portrait"
      title={t('downloads.used', { size: formatBytes(usedBytes) })}
      detail={t('downloads.free', { size: freeBytes === undefined ? '…' : formatBytes(freeBytes) })}
    />
  );
};
