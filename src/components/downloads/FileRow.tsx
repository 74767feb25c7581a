import { View } from 'react-native';

import { useDownload } from '@/hooks/useDownload';
import { useTranslator } from '@/hooks/useTranslator';

import { DOWNLOAD_ACTIONS, KIND_LOOKS } from './downloadLooks';
import { DownloadQuestion } from './DownloadQuestion';
import { DownloadStatus } from './DownloadStatus';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

import type { MediaSubject } from '@/domain/download';

/** A resource or a downloaded lesson in a list, with its download button. */
export const FileRow = ({ subject, onOpen }: { subject: MediaSubject; onOpen?(): void }) => {
  const { t, titleOf, formatList } = useTranslator();
  const download = useDownload(subject);
  const title = titleOf(subject.titles);
  const actions = [DOWNLOAD_ACTIONS[download.status]];
  if (download.status === 'failed') actions.push(DOWNLOAD_ACTIONS.done);

  const buttons = actions.map(({ does, label, testID, icon, color }) => (
    <IconButton
      key={does}
      bare
      testID={`${testID}-${subject.id}`}
      icon={icon}
      color={color}
      label={formatList(t(label), title)}
      disabled={!download.canStoreFiles}
      onPress={download[does]}
    />
  ));

  return (
    <View className="px-4 py-1">
      <Row
        {...KIND_LOOKS[subject.kind]}
        testID={`file-${subject.id}`}
        title={title}
        onPress={onOpen}
        accessory={<View className="flex-row">{buttons}</View>}
      >
        <DownloadStatus download={download} />
      </Row>
      <DownloadQuestion download={download} />
    </View>
  );
};
