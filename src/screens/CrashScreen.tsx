import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { VillageButton } from '@/components/common/VillageButton';
import { useTranslator } from '@/hooks/useTranslator';

import type { FallbackProps } from 'react-error-boundary';

export const CrashScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslator();
  return (
    <Screen>
      <EmptyState mood="think" title={t('notice.crashTitle')} hint={t('notice.crashBody')}>
        <VillageButton onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
};
