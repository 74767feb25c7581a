import { useDownload } from '@/hooks/useDownload';
import { useTranslator } from '@/hooks/useTranslator';

import { DOWNLOAD_ACTIONS } from './downloadLooks';
import { DownloadQuestion } from './DownloadQuestion';
import { DownloadStatus } from './DownloadStatus';
import { Row } from '../common/Row';

import type { MediaSubject } from '@/domain/download';

export const LessonDownloadRow = ({ subject }: { subject: MediaSubject }) => {
  const { t } = useTranslator();
  const download = useDownload(subject);
  const { does, label, ...look } = DOWNLOAD_ACTIONS[download.status];

  return (
    <>
      <Row
        {...look}
        title={t(download.status === 'none' ? 'downloads.downloadLesson' : label)}
        detail={download.canStoreFiles ? undefined : t('downloads.noStorage')}
        disabled={!download.canStoreFiles}
        onPress={download[does]}
      >
        {download.canStoreFiles && <DownloadStatus download={download} />}
      </Row>
      <DownloadQuestion download={download} />
    </>
  );
};
