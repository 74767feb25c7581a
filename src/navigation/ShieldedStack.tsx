import { useState, type ReactNode } from 'react';

import { TapShield } from '@/components/common/TapShield';

import type { NavigationState } from '@react-navigation/native';

interface ShieldedStackProps {
  state: NavigationState;
  children: ReactNode;
}

/** Shields each screen that comes to the top, but not the one at launch, which no tap opened. */
export const ShieldedStack = ({ state: { routes }, children }: ShieldedStackProps) => {
  const [routesAtLaunch] = useState(routes);
  return (
    <>
      {children}
      {routes !== routesAtLaunch && <TapShield key={routes.at(-1)?.key} />}
    </>
  );
};
