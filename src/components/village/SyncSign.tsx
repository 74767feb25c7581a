import { View } from 'react-native';

import { useSyncStatus } from '@/hooks/useSync';
import { useTranslator } from '@/hooks/useTranslator';

import { Icon } from '../common/Icon';
import { SYNC_LOOKS } from '../profile/syncLooks';

/** A small cloud on the corner of the profile button: saved, or waiting. */
export const SyncSign = () => {
  const { t } = useTranslator();
  const status = useSyncStatus();
  return (
    status && (
      <View
        accessible
        role="img"
        aria-label={t(`account.${status}`)}
        testID={`sync-${status}`}
        className="pointer-events-none absolute -end-0.5 top-8 h-6 w-6 items-center justify-center rounded-full bg-white shadow-card"
      >
        <Icon name={SYNC_LOOKS[status].icon} size={16} color={SYNC_LOOKS[status].color} />
      </View>
    )
  );
};
