import { useCallback, useEffect, useState } from 'react';

/** Seconds left, and a way to start counting. It goes by the clock, so it holds through the background. */
export const useCountdown = () => {
  const [{ endsAt, secondsLeft }, setCount] = useState({ endsAt: 0, secondsLeft: 0 });
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () =>
        setCount({ endsAt, secondsLeft: Math.max(0, Math.round((endsAt - Date.now()) / 1000)) }),
      1000
    );
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  const start = useCallback(
    (seconds: number) => setCount({ endsAt: Date.now() + seconds * 1000, secondsLeft: seconds }),
    []
  );

  return [secondsLeft, start] as const;
};
