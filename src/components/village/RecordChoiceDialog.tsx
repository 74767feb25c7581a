import { useServices } from '@/hooks/useServices';
import { useKeepRecord } from '@/hooks/useSync';
import { useTranslator } from '@/hooks/useTranslator';
import { abandonUpgrade } from '@/services/account/accountActions';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';

import type { Keep } from '@/domain/calls';
import type { RecordChoice } from '@/services/account/upgradeGuest';

export const RecordChoiceDialog = ({ choice }: { choice: RecordChoice }) => {
  const services = useServices();
  const { t } = useTranslator();
  const { mutate, variables, isPending, isError } = useKeepRecord();

  const answer = (keep: Keep) => ({
    testID: `keep-${keep}`,
    busy: isPending && variables === keep,
    disabled: isPending && variables !== keep,
    onPress: () => mutate(keep),
  });

  return (
    <Dialog title={t('account.chooseTitle')} onClose={() => isPending || abandonUpgrade(services)}>
      <Row
        testID="server-record"
        icon="cloud-done"
        title={t('account.inAccount')}
        detail={t('account.standing', choice.server)}
      />
      <Row
        testID="guest-record"
        icon="phone-portrait"
        title={t('account.onThisPhone')}
        detail={t('account.standing', choice.guest)}
      />
      {isError && <Notice>{t('common.serverAway')}</Notice>}
      <Button icon="trophy" label={t('account.keepHigher')} {...answer('higher')} />
      <Button
        variant="plain"
        icon="cloud-done"
        label={t('account.keepServer')}
        {...answer('server')}
      />
    </Dialog>
  );
};
