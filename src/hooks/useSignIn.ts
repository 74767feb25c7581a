import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { signIn } from '@/services/account/accountActions';
import { refusalOf } from '@/services/backend';
import { useLearnerStore } from '@/store/learnerStore';

import { useCountdown } from './useCountdown';
import { useServices } from './useServices';
import { useRequestSync } from './useSync';
import { useTranslator } from './useTranslator';

/**
 * The two steps of Sign up and Login: a number, then its code. `onReturn` is for a learner who was
 * in the app already; for a newcomer, the navigator changes screens by itself.
 */
export const useSignIn = (onReturn: () => void) => {
  const services = useServices();
  const requestSync = useRequestSync();
  const { t, formatClock } = useTranslator();
  const profile = useLearnerStore(state => state.learner?.profile);
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [failure, setFailure] = useState<Error | null>(null);
  const [resendSec, startResendWait] = useCountdown();
  const [barredSec, startBar] = useCountdown();

  const noteFailure = (error: Error | null) => {
    setFailure(error);
    startBar(refusalOf(error)?.retryAfterSec ?? 0);
    if (refusalOf(error)?.reason === 'codeExpired') startResendWait(0);
  };
  const clearFailure = () => noteFailure(null);

  const askForCode = (phone: string, resendAfterSec: number) => {
    setSentTo(phone);
    startResendWait(resendAfterSec);
  };

  const sending = useMutation({
    mutationFn: async (phone: string) => (await services.connect()).requestCode({ phone }),
    onMutate: clearFailure,
    onSuccess: ({ resendAfterSec }, phone) => askForCode(phone, resendAfterSec),
    onError(error, phone) {
      const { reason, retryAfterSec = 0 } = refusalOf(error) ?? {};
      // A code went out a moment ago, and still works.
      if (reason === 'resendWait') askForCode(phone, retryAfterSec);
      else noteFailure(error);
    },
  });

  const verifying = useMutation({
    mutationFn: ({ phone, code }: { phone: string; code: string }) => signIn(services, phone, code),
    onMutate: clearFailure,
    onSuccess: requestSync,
    onError: noteFailure,
  });

  const reason = refusalOf(failure)?.reason;

  const describeFailure = () => {
    switch (reason) {
      case 'locked':
      case 'sendLimit':
        return barredSec > 0 ? t(`signIn.${reason}`, { time: formatClock(barredSec) }) : undefined;
      case 'wrongCode':
      case 'codeExpired':
      case 'sendFailed':
        return t(`signIn.${reason}`);
      default:
        return failure ? t('common.serverAway') : undefined;
    }
  };

  return {
    sentTo,
    lastPhone: sending.variables ?? profile?.phone ?? '',
    resendSec,
    problem: describeFailure(),
    canSend: barredSec === 0,
    canVerify: barredSec === 0 || reason !== 'locked',
    isSending: sending.isPending,
    isVerifying: verifying.isPending,
    clearFailure,
    sendCode: (phone: string) => sending.mutate(phone),
    verify: (phone: string, code: string) =>
      verifying.mutate({ phone, code }, { onSuccess: profile && onReturn }),
    changeNumber() {
      clearFailure();
      setSentTo(null);
    },
  };
};

export type SignInFlow = ReturnType<typeof useSignIn>;
