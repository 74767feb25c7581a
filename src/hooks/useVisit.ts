import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';

/**
 * A key for a long list that changes each time its screen comes into view, and is null while the
 * list must not be mounted: a browser gives a covered screen no height, so every row would fit.
 */
export const useVisit = (): number | null => {
  const [visit, setVisit] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      setVisit(last => (last ?? 0) + 1);
      // A phone keeps the list, which is still seen as the next screen slides over it.
      return Platform.OS === 'web' ? () => setVisit(null) : undefined;
    }, [])
  );

  return visit;
};
