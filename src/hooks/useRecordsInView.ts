import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useLearnerStore } from '@/store/learnerStore';

import type { ProgressRecords } from '@/domain/progress';

const currentRecords = (): ProgressRecords => useLearnerStore.getState().records;

/**
 * The learner's records, followed only while the screen is in view, so that a playing video does
 * not redraw the screens beneath it. `visit` counts returns, and `lastSeen` is from the one before.
 */
export const useRecordsInView = () => {
  const [view, setView] = useState({
    visit: 0,
    records: currentRecords(),
    lastSeen: currentRecords(),
  });
  const recordsOnLeaving = useRef(view.records);

  useFocusEffect(
    useCallback(() => {
      const lastSeen = recordsOnLeaving.current;
      setView(({ visit }) => ({ visit: visit + 1, records: currentRecords(), lastSeen }));
      const unsubscribe = useLearnerStore.subscribe(({ records }) =>
        setView(shown => (shown.records === records ? shown : { ...shown, records }))
      );
      return () => {
        unsubscribe();
        recordsOnLeaving.current = currentRecords();
      };
    }, [])
  );

  return view;
};
