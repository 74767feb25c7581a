import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useLearnerStore } from '@/store/learnerStore';

import type { ProgressRecords } from '@/domain/progress';

const currentRecords = (): ProgressRecords => useLearnerStore.getState().records;

/**
 * The learner's records, followed only while the screen is in view, so that a playing video does
 * not redraw the screens beneath it.
 */
export const useRecordsInView = (): ProgressRecords => {
  const [records, setRecords] = useState(currentRecords);

  useFocusEffect(
    useCallback(() => {
      setRecords(currentRecords());
      return useLearnerStore.subscribe(state => setRecords(state.records));
    }, [])
  );

  return records;
};
