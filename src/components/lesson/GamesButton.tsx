import { View } from 'react-native';
import { useStore } from 'zustand';

import { COLORS } from '@/constants/theme';
import { gateShare } from '@/domain/video';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

import type { Playback } from '@/services/playback/playback';

const GateFill = ({ playback }: { playback: Playback }) => {
  const percent = useStore(playback.state, ({ head, durationSec }) =>
    Math.floor(100 * gateShare(head.watchedSec, durationSec))
  );
  return (
    <View className="absolute inset-0">
      <View testID="gate-fill" className="h-full bg-brand-fill" style={{ width: `${percent}%` }} />
    </View>
  );
};

interface GamesButtonProps {
  playback: Playback;
  isWatched: boolean;
  /** Undefined until the games have loaded. */
  gameCount: number | undefined;
  onPress(): void;
}

/** Fills as the video is watched, and turns blue when the gate opens. */
export const GamesButton = ({ playback, isWatched, gameCount, onPress }: GamesButtonProps) => {
  const { t } = useTranslator();
  const isOnline = useIsOnline();
  const isUnknown = gameCount === undefined;
  const { icon, label, hint } =
    gameCount === 0
      ? ({
          icon: 'checkmark-circle',
          label: 'lesson.finish',
          hint: 'lesson.watchToFinish',
        } as const)
      : ({ icon: 'game-controller', label: 'lesson.playGames', hint: 'lesson.watchMore' } as const);

  return (
    <>
      {!isWatched && (
        <AppText variant="caption" confined color={COLORS.muted} centered>
          {t(hint)}
        </AppText>
      )}
      <Button
        testID="play-games"
        icon={isWatched ? icon : 'lock-closed'}
        label={t(label)}
        disabled={!isWatched || isUnknown}
        busy={isWatched && isUnknown && isOnline}
        backdrop={!isWatched && <GateFill playback={playback} />}
        onPress={onPress}
      />
    </>
  );
};
