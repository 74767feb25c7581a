import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { RetryButton } from '../common/RetryButton';
import { Row } from '../common/Row';
import { Spinner } from '../common/Spinner';

import type { CatalogView } from '@/hooks/useCatalog';

/** Stands where "Continue" would, and says why there is no lesson to go to. */
export const NothingToContinue = ({ catalog }: { catalog: CatalogView }) => {
  const { t } = useTranslator();
  if (catalog.isFirstLoad)
    return <Row icon="download" title={t('common.loading')} accessory={<Spinner />} />;
  if (!catalog.isKnown) {
    return (
      <>
        <Row icon="cloud-offline" title={t('village.connectOnce')} />
        <RetryButton onPress={catalog.retry} />
      </>
    );
  }
  return catalog.curriculum.stepsByLessonId.size === 0 ? (
    <Row icon="time" title={t('village.comingSoon')} />
  ) : (
    <Row icon="trophy" color={COLORS.star} title={t('village.allDone')} />
  );
};
