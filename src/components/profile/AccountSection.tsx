import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSync';
import { useTranslator } from '@/hooks/useTranslator';
import { deleteAccount, logOut } from '@/services/account/accountActions';
import { refusalOf } from '@/services/backend';

import { SYNC_LOOKS } from './syncLooks';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Row } from '../common/Row';

export const AccountSection = ({ onCreateAccount }: { onCreateAccount(): void }) => {
  const services = useServices();
  const { t } = useTranslator();
  const syncStatus = useSyncStatus();
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const leaving = useMutation({ mutationFn: () => logOut(services) });
  const deleting = useMutation({ mutationFn: () => deleteAccount(services) });
  const whyNotDeleted =
    refusalOf(deleting.error)?.reason === 'signedOut'
      ? 'account.signInToDelete'
      : 'common.serverAway';

  return (
    <View className="gap-3 border-t border-line pt-4">
      {syncStatus ? (
        <Row {...SYNC_LOOKS[syncStatus]} title={t(`account.${syncStatus}`)} />
      ) : (
        <Button
          testID="create-account"
          variant="plain"
          icon="person-add"
          label={t('account.create')}
          onPress={onCreateAccount}
        />
      )}
      <Button
        testID="log-out"
        variant="plain"
        icon="log-out"
        label={t('account.logOut')}
        busy={leaving.isPending}
        onPress={leaving.mutate}
      />
      <Button
        testID="delete-account"
        variant="danger"
        icon="trash"
        label={t('account.delete')}
        onPress={() => setIsAskingToDelete(true)}
      />
      {isAskingToDelete && (
        <ConfirmDialog
          title={t('account.deleteTitle')}
          body={t('account.deleteBody')}
          problem={deleting.isError ? t(whyNotDeleted) : undefined}
          confirm={{
            icon: 'trash',
            label: t('common.delete'),
            busy: deleting.isPending,
            onPress: deleting.mutate,
          }}
          onCancel={() => setIsAskingToDelete(false)}
        />
      )}
    </View>
  );
};
