import './global.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceNotices } from '@/components/common/DeviceNotices';
import { Directional } from '@/components/common/Directional';
import { AwakeWhileDownloading } from '@/components/downloads/AwakeWhileDownloading';
import { directionOf } from '@/domain/language';
import { useLaunch } from '@/hooks/useLaunch';
import { usePreference } from '@/hooks/usePreference';
import { ServicesContext } from '@/hooks/useServices';
import { LanguageContext } from '@/hooks/useTranslator';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/CrashScreen';
import { SplashScreen } from '@/screens/SplashScreen';
import { announceLanguage } from '@/services/device/announceLanguage';

import type { Services } from '@/services/services';

// A learner who is waiting hears of a failure at once; only the background sync retries unasked.
const QUERY_DEFAULTS = { queries: { retry: false }, mutations: { networkMode: 'always' } } as const;

export const App = ({ services }: { services: Services }) => {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const isReady = useLaunch(services);
  const language = usePreference('uiLanguage');

  useEffect(() => {
    if (isReady) announceLanguage(language);
  }, [isReady, language]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <LanguageContext value={language}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <Directional direction={directionOf(language)} className="flex-1 bg-background">
              <ErrorBoundary FallbackComponent={CrashScreen}>
                {isReady ? (
                  <DeviceNotices>
                    <RootNavigator />
                    <AwakeWhileDownloading />
                  </DeviceNotices>
                ) : (
                  <SplashScreen />
                )}
              </ErrorBoundary>
            </Directional>
          </SafeAreaProvider>
        </LanguageContext>
      </QueryClientProvider>
    </ServicesContext>
  );
};
