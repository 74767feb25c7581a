import { useTranslator } from '@/hooks/useTranslator';

import { Button, type ButtonProps } from './Button';

export const RetryButton = (props: Pick<ButtonProps, 'onPress' | 'variant' | 'busy'>) => {
  const { t } = useTranslator();
  return <Button testID="retry" icon="refresh" label={t('common.retry')} {...props} />;
};
