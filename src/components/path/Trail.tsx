import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { stepBefore, type CoursePath, type Step } from '@/domain/curriculum';
import { completionOf } from '@/domain/totals';
import { currentStep, stateOfStep } from '@/domain/unlocking';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useSoundEffect } from '@/hooks/useSoundEffect';
import { clearNews, useNewsStore } from '@/store/newsStore';

import { LessonStretch } from './LessonStretch';
import { TRAIL_RUN_MS, TrailLine } from './TrailLine';
import { laneOf, trailRowsOf, type TrailRow } from './trailRows';
import { UnitStretch } from './UnitStretch';

import type { NodeState } from './NodeDisc';
import type { ProgressRecords } from '@/domain/progress';

interface TrailProps {
  path: CoursePath;
  records: ProgressRecords;
  onOpen(step: Step): void;
}

/** Opens at the current lesson, and mounts only the rows near the screen. */
export const Trail = ({ path, records, onOpen }: TrailProps) => {
  const width = useColumnWidth();
  const rows = useMemo(() => trailRowsOf(path), [path]);
  const current = currentStep(path, records);
  const [{ completedLessonId }] = useState(useNewsStore.getState);
  const isCurrentNew =
    current !== undefined &&
    !records.has(current.lesson.id) &&
    stepBefore(path, current)?.lesson.id === completedLessonId;
  useEffect(clearNews, []);
  useSoundEffect('unlock', isCurrentNew, TRAIL_RUN_MS);

  const nodeStateOf = (step: Step): NodeState => {
    const state = stateOfStep(path, step, records);
    return state === 'video_done' ? 'available' : state;
  };

  const renderRow = ({ item: row }: { item: TrailRow }) => {
    if (row.kind === 'lesson') {
      return (
        <LessonStretch
          width={width}
          step={row.step}
          theme={row.theme}
          state={nodeStateOf(row.step)}
          stars={records.get(row.step.lesson.id)?.stars ?? 0}
          isCurrent={row.step === current}
          isNewlyOpen={row.step === current && isCurrentNew}
          onOpen={onOpen}
        />
      );
    }
    const [first] = row.unit.steps;
    const x = (laneOf(row.stepsBefore) * width) / 100;
    const state = first && nodeStateOf(first) !== 'locked' ? 'behind' : 'ahead';
    return (
      <UnitStretch
        unit={row.unit}
        completion={completionOf(row.unit.steps, records)}
        changesSky={row.themeBefore !== row.unit.theme}
        trail={row.stepsBefore > 0 && <TrailLine d={`M${x} 0V160`} state={state} />}
      />
    );
  };

  // One row before the current one, to show where the trail has come from.
  const openingRow = rows.findIndex(row => row.key === current?.lesson.id) - 1;

  return (
    <FlashList
      testID="trail"
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      initialScrollIndex={openingRow > 0 ? openingRow : undefined}
      showsVerticalScrollIndicator={false}
      ListFooterComponent={<View className="h-10" />}
    />
  );
};
