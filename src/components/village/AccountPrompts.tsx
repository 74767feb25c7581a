import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useLastSync } from '@/hooks/useSync';
import { useTranslator } from '@/hooks/useTranslator';
import { useLearnerStore } from '@/store/learnerStore';

import { RecordChoiceDialog } from './RecordChoiceDialog';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

import type { Navigation } from '@/navigation/types';

/** What sync needs from the learner is asked in the Village, never in the middle of a lesson. */
export const AccountPrompts = () => {
  const navigation = useNavigation<Navigation>();
  const { t } = useTranslator();
  const { hasFailed, needsSignIn, choice } = useLastSync();
  const hasNeverPulled = useLearnerStore(state => state.learner?.pulledUpTo === 0);
  const isFocused = useIsFocused();

  if (choice && isFocused) return <RecordChoiceDialog choice={choice} />;
  if (needsSignIn) {
    return (
      <Button
        testID="sign-in-again"
        variant="plain"
        icon="log-in"
        label={t('account.signInAgain')}
        onPress={() => navigation.navigate('SignIn', { intent: 'login' })}
      />
    );
  }
  // Without a word, an empty Village after logging in would look like lost work.
  return hasFailed && hasNeverPulled && <Notice>{t('account.notFetched')}</Notice>;
};
