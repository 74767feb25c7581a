import { useTranslator } from '@/hooks/useTranslator';

import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteDownloadsDialogProps {
  title: string;
  onConfirm(): void;
  onCancel(): void;
}

/** A download was paid for, so a stray tap must not delete it. */
export const DeleteDownloadsDialog = ({
  title,
  onConfirm,
  onCancel,
}: DeleteDownloadsDialogProps) => {
  const { t } = useTranslator();
  return (
    <ConfirmDialog
      title={title}
      body={t('downloads.deleteBody')}
      confirm={{ icon: 'trash', label: t('common.delete'), onPress: onConfirm }}
      onCancel={onCancel}
    />
  );
};
