import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { VIDEO_GATE } from '@/domain/video';
import { useTranslator } from '@/hooks/useTranslator';

import { Icon } from '../common/Icon';

import type { Playback } from '@/services/playback/playback';

export const SEEK_STEP_SEC = 10;
/** The track is inset, so that the handle stays within reach at either end. */
const INSET = 16;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number> = { ArrowLeft: -SEEK_STEP_SEC, ArrowRight: SEEK_STEP_SEC };

/** Runs left to right in every language, as its parent sees to. */
export const SeekBar = ({ playback }: { playback: Playback }) => {
  const { t, formatClock } = useTranslator();
  const [width, setWidth] = useState(0);
  const { positionSec, watchedSec, durationSec, isGated } = useStore(
    playback.state,
    useShallow(state => ({ ...state.head, durationSec: state.durationSec, isGated: state.isGated }))
  );

  const percentAt = (seconds: number) =>
    `${durationSec > 0 ? Math.min(100, (100 * seconds) / durationSec) : 0}%` as const;
  const seekToPoint = ({ x }: { x: number }) =>
    playback.seekTo(((x - INSET) / (width - 2 * INSET)) * durationSec);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToPoint)
    .onUpdate(seekToPoint);
  const keyboard = {
    onKeyDown: ({ key }: { key: string }) => KEY_STEPS[key] && playback.seekBy(KEY_STEPS[key]),
  };

  return (
    <GestureHandlerRootView style={{ width: '100%' }}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          focusable
          collapsable={false}
          role="slider"
          testID="seek-bar"
          aria-label={t('player.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSec)}
          aria-valuenow={Math.floor(positionSec)}
          aria-valuetext={formatClock(positionSec)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            playback.seekBy(nativeEvent.actionName === 'increment' ? SEEK_STEP_SEC : -SEEK_STEP_SEC)
          }
          {...keyboard}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="h-12"
          style={{ paddingHorizontal: INSET }}
        >
          <View className="pointer-events-none grow justify-center">
            <View className="h-2 rounded-full bg-night-line" />
            <View
              className="absolute start-0 h-2 rounded-full bg-watched"
              style={{ width: percentAt(watchedSec) }}
            />
            <View
              className="absolute start-0 h-2 rounded-full bg-played"
              style={{ width: percentAt(positionSec) }}
            />
            {isGated && (
              <View
                testID="gate-mark"
                className="absolute -ms-3 h-6 w-6 items-center justify-center rounded-full bg-star"
                style={{ start: `${VIDEO_GATE * 100}%` }}
              >
                <Icon name="game-controller" size={16} />
              </View>
            )}
            <View
              className="absolute -ms-2.5 h-5 w-5 rounded-full bg-white"
              style={{ start: percentAt(positionSec) }}
            />
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
};
