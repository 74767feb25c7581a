import { useCallback, useContext, useEffect } from 'react';

import { useVoice } from '@/hooks/useVoice';

import { ChoiceContext } from './ChoiceContext';
import { PromptCard } from './PromptCard';

import type { Game, GameItem } from '@/domain/catalog';
import type { Clip } from '@/services/audio/clip';

/** Leaves the sound of a wrong answer time to end. */
const REPEAT_AFTER_MS = 600;

interface PromptProps {
  kind: Game['kind'];
  item: GameItem;
  sound: Clip | null;
}

/** Says its word when it appears, when it is tapped, and once more after a wrong answer. */
export const Prompt = ({ kind, item, sound }: PromptProps) => {
  const { say, isSpeaking } = useVoice();
  const wasMissed = ![null, item.correctOptionId].includes(useContext(ChoiceContext));
  const sayWord = useCallback(() => sound && say(sound), [say, sound]);

  useEffect(() => {
    const timer = setTimeout(sayWord, wasMissed ? REPEAT_AFTER_MS : 0);
    return () => clearTimeout(timer);
  }, [sayWord, wasMissed]);

  return (
    <PromptCard
      text={kind === 'listen_choose' && sound ? null : item.promptText}
      isSpeaking={isSpeaking}
      onListen={sound && sayWord}
    />
  );
};
