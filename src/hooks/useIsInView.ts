import { useIsFocused } from '@react-navigation/native';

import { useIsInForeground } from './useDeviceState';

/** Whether the screen is the top one of an app that is in the foreground. */
export const useIsInView = (): boolean => {
  const isFocused = useIsFocused();
  return useIsInForeground() && isFocused;
};
