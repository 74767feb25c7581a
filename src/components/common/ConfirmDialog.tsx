import { COLORS } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirm: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'busy' | 'variant'>;
  cancelLabel?: string;
  /** Why the last try to confirm failed. */
  problem?: string;
  onCancel(): void;
}

/** The safe answer is the blue one, since that is the button that learners are taught to tap. */
export const ConfirmDialog = ({
  title,
  body,
  confirm,
  cancelLabel,
  problem,
  onCancel,
}: ConfirmDialogProps) => {
  const { t } = useTranslator();
  return (
    <Dialog title={title} onClose={onCancel}>
      <AppText color={COLORS.muted} className="px-1 pb-1">
        {body}
      </AppText>
      {problem !== undefined && <Notice>{problem}</Notice>}
      <Button testID="confirm" variant="danger" {...confirm} />
      <Button
        testID="cancel"
        icon="arrow-back"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </Dialog>
  );
};
