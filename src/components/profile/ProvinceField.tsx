import { Picker } from '@react-native-picker/picker';
import { clsx } from 'clsx';
import { cssInterop } from 'nativewind';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { PROVINCES } from '@/domain/provinces';
import { useTranslator } from '@/hooks/useTranslator';

import { Field, inputFrame } from '../common/Field';
import { INPUT_FONT } from '../common/TextField';

import type { ProfileFormControl } from '@/hooks/useProfileForm';

const StyledPicker = cssInterop(Picker<string>, { className: 'style' });

export const ProvinceField = ({ control }: { control: ProfileFormControl }) => {
  const { t, titleOf, language } = useTranslator();
  const { field, fieldState } = useController({ control, name: 'provinceCode' });
  const error = fieldState.error && t('profile.badProvince');
  const choices = PROVINCES.map(({ code, names }) => ({ code, name: titleOf(names) })).sort(
    (a, b) => a.name.localeCompare(b.name, language)
  );

  return (
    <Field label={t('profile.province')} icon="location" error={error}>
      <View className={clsx(inputFrame(error), 'justify-center px-3')}>
        <StyledPicker
          testID="province"
          // The phones' pickers do not read `aria-label`.
          accessibilityLabel={t('profile.province')}
          aria-invalid={error !== undefined}
          prompt={t('profile.province')}
          selectedValue={field.value}
          onValueChange={code => field.onChange(code)}
          className="min-h-14 w-full border-0 bg-white text-heading text-ink"
          style={{ fontFamily: INPUT_FONT }}
        >
          <Picker.Item label={t('profile.choose')} value="" />
          {choices.map(({ code, name }) => (
            <Picker.Item key={code} label={name} value={code} />
          ))}
        </StyledPicker>
      </View>
    </Field>
  );
};
