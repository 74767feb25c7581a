import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { profileFormSchema, type Profile } from '@/domain/profile';
import { editProfile } from '@/store/learnerStore';
import { resolverFor } from '@/utils/formResolver';

import { useTranslator } from './useTranslator';

const FIELDS = profileFormSchema.keyof().options;

/** With `marksMissing`, the empty fields show their errors from the start. */
export const useProfileForm = (profile: Profile, marksMissing: boolean) => {
  const { formatNumber } = useTranslator();
  const { control, formState, getValues, handleSubmit, trigger } = useForm({
    resolver: resolverFor(profileFormSchema),
    mode: marksMissing ? 'onChange' : 'onSubmit',
    // Follows edits that sync brings from another phone, except in fields being typed in.
    values: {
      displayName: profile.displayName ?? '',
      age: profile.age === null ? '' : formatNumber(profile.age),
      provinceCode: profile.provinceCode ?? '',
    },
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });

  useEffect(() => {
    if (marksMissing) void trigger();
  }, [marksMissing, trigger]);

  const save = (onSaved: () => void) =>
    handleSubmit(fields => {
      editProfile(fields);
      onSaved();
    })();

  /** Keeps what has been filled in. A field that is filled in wrongly still gets its error. */
  const saveFilled = async (onSaved: () => void) => {
    const filled = FIELDS.filter(field => getValues(field) !== '');
    const typed = Object.fromEntries(filled.map(field => [field, getValues(field)]));
    const { data } = profileFormSchema.partial().safeParse(typed);
    if (!data) return void (await trigger(filled));
    editProfile(data);
    onSaved();
  };

  return { control, isDirty: Object.keys(formState.dirtyFields).length > 0, save, saveFilled };
};

export type ProfileFormControl = ReturnType<typeof useProfileForm>['control'];
