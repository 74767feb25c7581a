import { useTranslator } from '@/hooks/useTranslator';

import { ConfirmDialog } from '../common/ConfirmDialog';

import type { DownloadView } from '@/hooks/useDownload';

export const SpaceWarning = ({ download }: { download: DownloadView }) => {
  const { t, formatBytes } = useTranslator();
  const { scarceBytes, bytes, startAnyway, dismissWarning } = download;
  return (
    scarceBytes !== null && (
      <ConfirmDialog
        title={t('downloads.lowSpaceTitle')}
        body={t('downloads.lowSpaceBody', {
          size: formatBytes(bytes),
          free: formatBytes(scarceBytes),
        })}
        confirm={{
          variant: 'plain',
          icon: 'download',
          label: t('downloads.download'),
          onPress: startAnyway,
        }}
        onCancel={dismissWarning}
      />
    )
  );
};
