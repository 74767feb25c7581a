import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent for a moment after it mounts. People new to phones often tap twice, and the
 * second tap must not land on what the first has opened.
 */
export const TapShield = () => {
  const [isUp, setIsUp] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isUp && <View collapsable={false} className="absolute inset-0" />;
};
