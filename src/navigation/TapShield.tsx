import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/** People new to phones often tap twice. The second tap must not land on the screen that the first opened. */
export const TapShield = ({ screenKey, children }: PropsWithChildren<{ screenKey?: string }>) => {
  const [settledKey, setSettledKey] = useState(screenKey);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(screenKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [screenKey]);

  return (
    <>
      {children}
      {settledKey !== screenKey && <View collapsable={false} className="absolute inset-0" />}
    </>
  );
};
