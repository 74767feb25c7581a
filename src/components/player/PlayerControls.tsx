import { View } from 'react-native';
import { useStore } from 'zustand';

import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { SEEK_STEP_SEC, SeekBar } from './SeekBar';
import { AppText } from '../common/AppText';
import { Directional } from '../common/Directional';
import { IconButton } from '../common/IconButton';
import { KeepAwake } from '../common/KeepAwake';

import type { FullScreen } from '@/hooks/useFullScreen';
import type { Playback } from '@/services/playback/playback';

const Clock = ({ playback }: { playback: Playback }) => {
  const { formatClock } = useTranslator();
  const reading = useStore(playback.state, ({ head, durationSec }) =>
    durationSec > 0
      ? `${formatClock(head.positionSec)} / ${formatClock(durationSec)}`
      : formatClock(head.positionSec)
  );
  return (
    <AppText testID="clock" confined color={COLORS.white} direction="ltr" className="flex-1">
      {reading}
    </AppText>
  );
};

interface PlayerControlsProps {
  playback: Playback;
  canPlay: boolean;
  fullScreen?: FullScreen;
}

export const PlayerControls = ({ playback, canPlay, fullScreen }: PlayerControlsProps) => {
  const { t } = useTranslator();
  const isPlaying = useStore(playback.state, state => state.wantsToPlay);

  return (
    <Directional direction="ltr" className="bg-night pb-3">
      {isPlaying && <KeepAwake />}
      <SeekBar playback={playback} />
      <View className="flex-row items-center gap-1 pe-1 ps-4">
        <IconButton
          large
          testID="play-pause"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          disabled={!canPlay && !isPlaying}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <IconButton
          bare
          testID="rewind"
          icon="play-back"
          color={COLORS.white}
          label={t('player.rewind', { seconds: SEEK_STEP_SEC })}
          onPress={() => playback.seekBy(-SEEK_STEP_SEC)}
        />
        <Clock playback={playback} />
        {fullScreen && (
          <IconButton
            bare
            testID="full-screen"
            icon={fullScreen.isOn ? 'contract' : 'expand'}
            color={COLORS.white}
            label={t(fullScreen.isOn ? 'player.exitFullScreen' : 'player.fullScreen')}
            onPress={fullScreen.toggle}
          />
        )}
      </View>
    </Directional>
  );
};
