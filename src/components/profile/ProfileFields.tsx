import { useFormState } from 'react-hook-form';

import { AGE_RANGE, NAME_LENGTH } from '@/domain/profile';
import { useTranslator } from '@/hooks/useTranslator';

import { ProvinceField } from './ProvinceField';
import { Field } from '../common/Field';
import { LanguageChoice } from '../common/LanguageChoice';
import { TextField } from '../common/TextField';

import type { ProfileFormControl } from '@/hooks/useProfileForm';

export const ProfileFields = ({ control }: { control: ProfileFormControl }) => {
  const { t } = useTranslator();
  const { errors } = useFormState({ control });
  return (
    <>
      <TextField
        testID="name"
        control={control}
        name="displayName"
        icon="person"
        label={t('profile.name')}
        error={errors.displayName && t('profile.badName', NAME_LENGTH)}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        testID="age"
        control={control}
        name="age"
        icon="calendar"
        label={t('profile.age')}
        error={errors.age && t('profile.badAge', AGE_RANGE)}
        inputMode="numeric"
      />
      <ProvinceField control={control} />
      <Field icon="language" label={t('common.language')}>
        <LanguageChoice />
      </Field>
    </>
  );
};
