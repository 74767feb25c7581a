import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Meter } from '../common/Meter';
import { Notice } from '../common/Notice';

import type { DownloadView } from '@/hooks/useDownload';

/** A download's size, and how far it has come. */
export const DownloadStatus = ({
  download: { status, bytes, progress },
}: {
  download: DownloadView;
}) => {
  const { t, formatBytes, formatList, formatPercent } = useTranslator();
  if (status === 'failed') return <Notice inline>{t('downloads.failed')}</Notice>;

  const caption =
    status === 'downloading'
      ? formatPercent(Math.round(progress * 100))
      : formatList(formatBytes(bytes), status !== 'none' && t(`downloads.${status}`));

  return (
    <View className="flex-row items-center gap-1.5">
      {status === 'done' && <Icon name="checkmark-circle" size={18} color={COLORS.success} />}
      {status === 'downloading' && <Meter share={progress} color={COLORS.brand} className="grow" />}
      <AppText variant="caption" color={COLORS.muted} className="shrink">
        {caption}
      </AppText>
    </View>
  );
};
