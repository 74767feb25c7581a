import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useSyncNeeds } from '@/hooks/useSync';
import { useTranslator } from '@/hooks/useTranslator';

import { RecordChoiceDialog } from './RecordChoiceDialog';
import { Button } from '../common/Button';

import type { Navigation } from '@/navigation/types';

/** What sync needs from the learner is asked in the Village, never in the middle of a lesson. */
export const AccountPrompts = () => {
  const navigation = useNavigation<Navigation>();
  const { t } = useTranslator();
  const { needsSignIn, choice } = useSyncNeeds();
  const isFocused = useIsFocused();

  if (choice && isFocused) return <RecordChoiceDialog choice={choice} />;
  return (
    needsSignIn && (
      <Button
        testID="sign-in-again"
        variant="plain"
        icon="log-in"
        label={t('account.signInAgain')}
        onPress={() => navigation.navigate('SignIn', { intent: 'login' })}
      />
    )
  );
};
