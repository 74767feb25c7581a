import { useEffect, useState } from 'react';

import { enterFullScreen } from '@/services/device/fullScreen';

export const useFullScreen = () => {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => (isOn ? enterFullScreen(() => setIsOn(false)) : undefined), [isOn]);
  return { isOn, toggle: () => setIsOn(!isOn) };
};

export type FullScreen = ReturnType<typeof useFullScreen>;
