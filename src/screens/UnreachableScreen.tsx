import { EmptyState } from '@/components/common/EmptyState';
import { RetryButton } from '@/components/common/RetryButton';
import { Screen } from '@/components/common/Screen';
import { useTranslator } from '@/hooks/useTranslator';

/** For a browser that lost its connection on the first visit, before it had the whole app. */
export const UnreachableScreen = ({ onRetry }: { onRetry(): void }) => {
  const { t } = useTranslator();
  return (
    <Screen>
      <EmptyState title={t('village.connectOnce')}>
        <RetryButton onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
};
