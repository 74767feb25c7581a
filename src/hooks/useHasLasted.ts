import { useEffect, useState } from 'react';

/** Whether the component has been mounted for this long. */
export const useHasLasted = (milliseconds: number): boolean => {
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(true), milliseconds);
    return () => clearTimeout(timer);
  }, [milliseconds]);

  return hasLasted;
};
