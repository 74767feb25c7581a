import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { COLORS } from '@/constants/theme';
import { codeSchema } from '@/domain/signIn';
import { useTranslator } from '@/hooks/useTranslator';
import { resolverFor } from '@/utils/formResolver';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { PhoneNumber } from '../common/PhoneNumber';
import { TextField } from '../common/TextField';

import type { SignInFlow } from '@/hooks/useSignIn';

const resolver = resolverFor(z.object({ code: codeSchema }));

export const CodeStep = ({ flow, phone }: { flow: SignInFlow; phone: string }) => {
  const { t, formatClock } = useTranslator();
  const { control, formState, handleSubmit } = useForm({ resolver, defaultValues: { code: '' } });
  const submit = handleSubmit(({ code }) => flow.verify(phone, code));
  const mustWait = flow.resendSec > 0;

  return (
    <>
      <View>
        <AppText color={COLORS.muted} centered>
          {t('signIn.codeSentTo')}
        </AppText>
        <PhoneNumber phone={phone} />
      </View>
      <TextField
        testID="code"
        control={control}
        name="code"
        icon="keypad"
        label={t('signIn.code')}
        error={formState.errors.code ? t('signIn.badCode') : flow.problem}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        isDigitString
        onSubmitEditing={submit}
      />
      <Button
        testID="verify"
        icon="checkmark-circle"
        label={t('signIn.verify')}
        busy={flow.isVerifying}
        disabled={!flow.canVerify}
        onPress={submit}
      />
      <View>
        <Button
          testID="resend"
          variant="quiet"
          icon={mustWait ? 'time' : 'refresh'}
          label={
            mustWait
              ? t('signIn.resendIn', { time: formatClock(flow.resendSec) })
              : t('signIn.resend')
          }
          busy={flow.isSending}
          disabled={mustWait || !flow.canSend}
          onPress={() => flow.sendCode(phone)}
        />
        <Button
          testID="change-number"
          variant="quiet"
          icon="pencil"
          label={t('signIn.changeNumber')}
          onPress={flow.changeNumber}
        />
      </View>
    </>
  );
};
