import { usePreference } from '@/hooks/usePreference';
import { useTranslator } from '@/hooks/useTranslator';
import { changePreferences } from '@/store/sessionStore';

import { IconButton } from './IconButton';

export const MuteButton = () => {
  const { t } = useTranslator();
  const isMuted = usePreference('audioMuted');
  return (
    <IconButton
      testID="mute"
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      label={t('common.mute')}
      checked={isMuted}
      onPress={() => changePreferences({ audioMuted: !isMuted })}
    />
  );
};
