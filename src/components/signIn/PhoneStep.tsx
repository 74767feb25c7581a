import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { COLORS } from '@/constants/theme';
import { COUNTRY_CODE, PHONE_FAULTS, phoneSchema } from '@/domain/signIn';
import { useTranslator } from '@/hooks/useTranslator';
import { resolverFor } from '@/utils/formResolver';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

import type { SignInFlow } from '@/hooks/useSignIn';

const resolver = resolverFor(z.object({ phone: phoneSchema }));

export const PhoneStep = ({ flow }: { flow: SignInFlow }) => {
  const { t } = useTranslator();
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { phone: flow.lastPhone },
  });
  const fault = PHONE_FAULTS.find(each => each === formState.errors.phone?.message);
  const submit = handleSubmit(({ phone }) => flow.sendCode(phone));

  return (
    <>
      <AppText color={COLORS.muted} centered>
        {t('signIn.phoneHint')}
      </AppText>
      <TextField
        testID="phone"
        control={control}
        name="phone"
        icon="call"
        label={t('signIn.phone')}
        error={fault ? t(`signIn.${fault}`) : flow.problem}
        placeholder={`${COUNTRY_CODE} 7X XXX XXXX`}
        inputMode="tel"
        autoComplete="tel"
        isDigitString
        onChange={flow.clearFailure}
        onSubmitEditing={submit}
      />
      <Button
        testID="send-code"
        icon="send"
        label={t('signIn.sendCode')}
        busy={flow.isSending}
        disabled={!flow.canSend}
        onPress={submit}
      />
    </>
  );
};
