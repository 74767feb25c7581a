import { useTranslator } from '@/hooks/useTranslator';

import { Button, type ButtonProps } from './Button';

/** The main button of a screen that leads nowhere else. */
export const VillageButton = ({ onPress }: Pick<ButtonProps, 'onPress'>) => {
  const { t } = useTranslator();
  return <Button testID="go-village" icon="home" label={t('common.toVillage')} onPress={onPress} />;
};
