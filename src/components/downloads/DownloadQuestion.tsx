import { useTranslator } from '@/hooks/useTranslator';

import { DeleteDownloadsDialog } from './DeleteDownloadsDialog';
import { ConfirmDialog } from '../common/ConfirmDialog';

import type { DownloadView } from '@/hooks/useDownload';

/** Whichever question a download is putting to the learner. */
export const DownloadQuestion = ({ download }: { download: DownloadView }) => {
  const { t, formatBytes } = useTranslator();
  const { question, bytes, confirm, dismiss } = download;

  if (!question) return null;
  if (question.kind === 'delete') {
    return (
      <DeleteDownloadsDialog
        title={t('downloads.deleteTitle')}
        onConfirm={confirm}
        onCancel={dismiss}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('downloads.lowSpaceTitle')}
      body={t('downloads.lowSpaceBody', {
        size: formatBytes(bytes),
        free: formatBytes(question.freeBytes),
      })}
      confirm={{
        variant: 'plain',
        icon: 'download',
        label: t('downloads.download'),
        onPress: confirm,
      }}
      onCancel={dismiss}
    />
  );
};
