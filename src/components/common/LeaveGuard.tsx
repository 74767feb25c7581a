import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useTranslator } from '@/hooks/useTranslator';

import { ConfirmDialog } from './ConfirmDialog';

/** The app's button, a phone's gesture and a browser's button. A screen that is done moves on otherwise. */
const WAYS_BACK = ['GO_BACK', 'POP', 'RESET'];

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  body: string;
}

/** Asks before going back from a screen that holds unsaved work. */
export const LeaveGuard = ({ isActive, title, body }: LeaveGuardProps) => {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data: { action } }) =>
    WAYS_BACK.includes(action.type) ? setHeldAction(action) : navigation.dispatch(action)
  );

  return (
    heldAction && (
      <ConfirmDialog
        title={title}
        body={body}
        confirm={{
          label: t('common.leave'),
          icon: 'log-out',
          onPress: () => navigation.dispatch(heldAction),
        }}
        cancelLabel={t('common.stay')}
        onCancel={() => setHeldAction(null)}
      />
    )
  );
};
