import { clsx } from 'clsx';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useSoundEffect } from '@/hooks/useSoundEffect';
import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Hudhud } from '../common/Hudhud';
import { Motion } from '../common/Motion';

import type { Game } from '@/domain/catalog';
import type { Verdict } from '@/domain/round';

const LOOKS = {
  waiting: { ground: 'bg-white', color: COLORS.ink, mood: 'idle', move: undefined },
  right: { ground: 'bg-success-soft', color: COLORS['success-edge'], mood: 'cheer', move: 'hop' },
  wrong: { ground: 'bg-cream', color: COLORS.caution, mood: 'think', move: 'pop' },
} as const;

const MASCOT = { width: 96, height: 96 };
const HAPTICS = { right: NotificationFeedbackType.Success, wrong: NotificationFeedbackType.Error };

interface ReactionProps {
  kind: Game['kind'];
  verdict: Verdict | null;
  onNext(): void;
}

/** The mascot's corner. It keeps its height, so an answer never moves the tiles above. */
export const Reaction = ({ kind, verdict, onNext }: ReactionProps) => {
  const { t } = useTranslator();
  const { ground, color, mood, move } = LOOKS[verdict ?? 'waiting'];

  useSoundEffect('right', verdict === 'right');
  useSoundEffect('wrong', verdict === 'wrong');
  useEffect(() => {
    if (verdict) void notificationAsync(HAPTICS[verdict]);
  }, [verdict]);

  return (
    <View
      className={clsx('min-h-32 flex-row items-center gap-3 rounded-t-sheet px-4 py-3', ground)}
    >
      <Motion move={move} style={MASCOT}>
        {/* All three are drawn ahead, since drawing one would be the slowest part of an answer. */}
        {Object.values(LOOKS).map(look => (
          <View key={look.mood} className={clsx('absolute', look.mood !== mood && 'opacity-0')}>
            <Hudhud mood={look.mood} size={MASCOT.width} />
          </View>
        ))}
      </Motion>
      <View className="flex-1 gap-1.5">
        <View aria-live="polite">
          <AppText testID="reaction" variant="heading" confined color={color}>
            {t(`game.${verdict ?? kind}`)}
          </AppText>
        </View>
        {verdict && (
          <Button
            testID="next"
            variant={verdict === 'right' ? 'success' : 'main'}
            icon="arrow-forward"
            label={t('game.next')}
            onPress={onNext}
          />
        )}
      </View>
    </View>
  );
};
