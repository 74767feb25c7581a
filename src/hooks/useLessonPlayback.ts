import { useEffect, useState } from 'react';

import { isVideoDone } from '@/domain/progress';
import { createPlayback, type Bookmark } from '@/services/playback/playback';
import { useLearnerStore } from '@/store/learnerStore';
import { findRecord, saveViewing, settleAgainst } from '@/store/progressActions';

import { useRequestSync } from './useSync';

import type { Game } from '@/domain/catalog';
import type { Step } from '@/domain/curriculum';

const bookmarkIn = (lessonId: string): Bookmark => {
  const record = findRecord(lessonId);
  return {
    positionSec: record?.videoPositionSec ?? 0,
    watchedSec: record?.watchedMaxSec ?? 0,
    isGated: !isVideoDone(record),
  };
};

/** Joins a lesson's video to the learner's record. `games` is undefined until they have loaded. */
export const useLessonPlayback = (step: Step, games: readonly Game[] | undefined) => {
  const requestSync = useRequestSync();
  const isWatched = useLearnerStore(state => isVideoDone(state.records.get(step.lesson.id)));

  const [playback] = useState(() =>
    createPlayback(bookmarkIn(step.lesson.id), viewing => void saveViewing(step, viewing))
  );

  useEffect(
    () => useLearnerStore.subscribe(() => playback.adopt(bookmarkIn(step.lesson.id))),
    [playback, step]
  );

  useEffect(() => {
    if (isWatched && games) void settleAgainst(step, games);
  }, [games, isWatched, step]);

  // On leaving, not at each save: data is dear.
  useEffect(() => requestSync, [requestSync]);

  return { playback, isWatched };
};
