import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { TRAIL_COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDownload, useDownloadsStore } from '@/store/downloadsStore';

import { NodeDisc, type NodeState } from './NodeDisc';
import { TRAIL_RUN_MS } from './TrailLine';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Motion } from '../common/Motion';
import { Stars } from '../common/Stars';

import type { UnitTheme } from '@/domain/catalog';
import type { Step } from '@/domain/curriculum';

export const NODE_SIZE = 66;
const CURRENT_NODE_SIZE = 82;
const LOCK_OPEN_MS = 450;

export interface LessonNodeProps {
  step: Step;
  theme: UnitTheme;
  state: NodeState;
  stars: number;
  isCurrent: boolean;
  /** Opened since the path was last in view. */
  isNewlyOpen: boolean;
  onOpen(step: Step): void;
}

export const LessonNode = ({
  step,
  theme,
  state,
  stars,
  isCurrent,
  isNewlyOpen,
  onOpen,
}: LessonNodeProps) => {
  const { t, titleOf, formatList } = useTranslator();
  const { id, titles } = step.lesson;
  const isDownloaded = useDownloadsStore(
    all => selectDownload({ kind: 'lesson', id })(all)?.status === 'done'
  );
  const [shakes, setShakes] = useState(0);

  const { card, text } = TRAIL_COLORS[theme];
  const hasStars = state === 'completed' && stars > 0;
  const disc = {
    courseSlug: step.courseSlug,
    theme,
    size: isCurrent ? CURRENT_NODE_SIZE : NODE_SIZE,
  };
  const label = formatList(
    t('common.lessonNumber', { number: step.number }),
    titleOf(titles),
    t(`path.${state}`),
    hasStars && t('common.stars', { stars }),
    isDownloaded && t('downloads.done')
  );

  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={`lesson-${id}`}
      onPress={() => (state === 'locked' ? setShakes(shakes + 1) : onOpen(step))}
      className="max-w-full items-center self-center active:opacity-70"
    >
      <View className={isCurrent ? 'mb-4' : 'mb-1.5'}>
        {isCurrent && (
          <Motion move="beckon" style={StyleSheet.absoluteFill}>
            <View className="-m-2.5 grow rounded-full bg-white/60" />
          </Motion>
        )}
        <Motion key={shakes} move={shakes > 0 ? 'shake' : undefined}>
          <NodeDisc state={state} {...disc} />
        </Motion>
        {isNewlyOpen && (
          <>
            <Motion
              move="depart"
              delayMs={TRAIL_RUN_MS + LOCK_OPEN_MS}
              style={StyleSheet.absoluteFill}
            >
              <NodeDisc state="opening" {...disc} />
            </Motion>
            <Motion move="depart" delayMs={TRAIL_RUN_MS} style={StyleSheet.absoluteFill}>
              <NodeDisc state="locked" {...disc} />
            </Motion>
          </>
        )}
      </View>
      <View
        className="max-w-full flex-row flex-wrap items-center justify-center gap-x-1 rounded-card px-3 py-1"
        style={{ backgroundColor: card }}
      >
        {isDownloaded && <Icon name="download" size={16} color={text} />}
        <AppText variant="tag" color={text} centered>
          {titleOf(titles)}
        </AppText>
        {hasStars && <Stars earned={stars} />}
      </View>
    </Pressable>
  );
};
