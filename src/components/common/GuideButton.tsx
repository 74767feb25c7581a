import { COLORS } from '@/constants/theme';
import { useGuideVoice } from '@/hooks/useGuideVoice';
import { useTranslator } from '@/hooks/useTranslator';

import { IconButton } from './IconButton';

import type { Guidance } from '@/services/audio/guideVoices';

/** The speech bubble, which says aloud what to do on a screen. */
export const GuideButton = ({ guidance }: { guidance: Guidance }) => {
  const { t, language } = useTranslator();
  const { guide, hush, isSpeaking } = useGuideVoice();
  return (
    <IconButton
      testID="guide"
      icon="chatbubble-ellipses"
      label={t('common.guide')}
      color={isSpeaking ? COLORS.brand : COLORS.ink}
      checked={isSpeaking}
      onPress={isSpeaking ? hush : () => guide(guidance, language)}
    />
  );
};
