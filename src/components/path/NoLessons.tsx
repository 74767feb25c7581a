import { useNavigation } from '@react-navigation/native';

import { useTranslator } from '@/hooks/useTranslator';

import { EmptyState } from '../common/EmptyState';
import { RetryButton } from '../common/RetryButton';
import { VillageButton } from '../common/VillageButton';

import type { CatalogView } from '@/hooks/useCatalog';

/** "Coming soon" is the server's word. A device that has never reached it cannot know. */
export const NoLessons = ({
  catalog: { isKnown, isFirstLoad, retry },
}: {
  catalog: CatalogView;
}) => {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return isKnown ? (
    <EmptyState title={t('village.comingSoon')}>
      <VillageButton onPress={navigation.goBack} />
    </EmptyState>
  ) : (
    <EmptyState title={t(isFirstLoad ? 'common.loading' : 'village.connectOnce')}>
      <RetryButton busy={isFirstLoad} onPress={retry} />
    </EmptyState>
  );
};
