import { memo } from 'react';
import { Pressable } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { TaughtText } from './TaughtText';
import { Card } from '../common/Card';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Motion } from '../common/Motion';

interface PromptCardProps {
  /** Null when the word is to be heard, not read. */
  text: string | null;
  isSpeaking: boolean;
  /** Null when there is no sound. */
  onListen: (() => void) | null;
}

export const PromptCard = memo(({ text, isSpeaking, onListen }: PromptCardProps) => {
  const { t } = useTranslator();
  return (
    <Card
      testID="prompt"
      className="min-h-24 grow flex-row flex-wrap content-center items-center justify-center gap-x-6 px-4 py-1.5"
    >
      {onListen && (
        <Motion move={isSpeaking ? 'pop' : undefined}>
          <Pressable
            role="button"
            aria-label={t('game.listen')}
            testID="listen"
            onPress={onListen}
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
});
PromptCard.displayName = 'PromptCard';
