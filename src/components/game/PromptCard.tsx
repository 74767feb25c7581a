import { useEffect } from 'react';
import { Pressable } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';
import { useVoice } from '@/hooks/useVoice';

import { TaughtText } from './TaughtText';
import { Card } from '../common/Card';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Motion } from '../common/Motion';

import type { Clip } from '@/services/audio/clip';

/** Leaves the sound of a wrong answer time to end. */
const REPEAT_AFTER_MS = 600;

interface PromptCardProps {
  /** Null when it is to be heard, not read. */
  text: string | null;
  sound: Clip | null;
  wasMissed: boolean;
}

/** Says its word when it appears, when it is tapped, and once more after a wrong answer. */
export const PromptCard = ({ text, sound, wasMissed }: PromptCardProps) => {
  const { t } = useTranslator();
  const { say, isSpeaking } = useVoice();

  useEffect(() => {
    if (!sound) return undefined;
    const timer = setTimeout(() => say(sound), wasMissed ? REPEAT_AFTER_MS : 0);
    return () => clearTimeout(timer);
  }, [say, sound, wasMissed]);

  return (
    <Card
      testID="prompt"
      className="min-h-24 grow flex-row flex-wrap content-center items-center justify-center gap-x-6 px-4 py-1.5"
    >
      {sound && (
        <Motion move={isSpeaking ? 'pop' : undefined}>
          <Pressable
            role="button"
            aria-label={t('game.listen')}
            testID="listen"
            onPress={() => say(sound)}
            className="h-20 w-20 items-center justify-center overflow-hidden rounded-full bg-brand active:opacity-70"
          >
            <Gradient />
            <Icon name="volume-high" size={36} color={COLORS.white} />
          </Pressable>
        </Motion>
      )}
      {text !== null && <TaughtText place="prompt">{text}</TaughtText>}
    </Card>
  );
};
