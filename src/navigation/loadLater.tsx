import { useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType } from 'react';

import { Waiting } from '@/components/common/Spinner';
import { UnreachableScreen } from '@/screens/UnreachableScreen';
import { PATIENCE_MS, withDeadline } from '@/utils/deadline';
import { whenIdle } from '@/utils/whenIdle';

/** The script is large for a slow line. Its download goes on past the deadline, for Retry to pick up. */
const importLaterScreens = () => withDeadline(import('./laterScreens'), 3 * PATIENCE_MS);
type LaterScreens = Awaited<ReturnType<typeof importLaterScreens>>;

/** Not `React.lazy`, which could never try again after a failed download. */
export const useLaterScreens = () =>
  useQuery({
    queryKey: ['laterScreens'],
    queryFn: () => whenIdle().then(importLaterScreens),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });

/** A screen whose code is not in the first script. */
export const loadLater = <Props extends object>(
  pick: (screens: LaterScreens) => ComponentType<Props>
) => {
  const LaterScreen = (props: Props) => {
    const { data, isError, refetch } = useLaterScreens();
    if (data) return createElement(pick(data), props);
    return isError ? <UnreachableScreen onRetry={() => void refetch()} /> : <Waiting />;
  };
  return LaterScreen;
};
