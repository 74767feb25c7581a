import { clsx } from 'clsx';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { COLORS, CONFINED_TEXT_SCALE } from '@/constants/theme';
import { useTranslator } from '@/hooks/useTranslator';

import { Field, inputFrame, type FieldProps } from './Field';

import type { FontFamily } from '@/constants/fonts';

/** It has Latin letters too, and a learner may type either. */
export const INPUT_FONT: FontFamily = 'arabic';

interface TextFieldProps<Typed extends FieldValues, Parsed> extends FieldProps, TextInputProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  /** A phone number or a code: large, centred, and left to right in every language. */
  isDigitString?: boolean;
}

export const TextField = <Typed extends FieldValues, Parsed>({
  control,
  name,
  label,
  icon,
  error,
  isDigitString,
  ...inputProps
}: TextFieldProps<Typed, Parsed>) => {
  const { direction } = useTranslator();
  const { ref, value, onChange, onBlur } = useController({ control, name }).field;
  const startSide = direction === 'rtl' ? 'right' : 'left';

  return (
    <Field label={label} icon={icon} error={error}>
      <TextInput
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        aria-label={label}
        aria-invalid={error !== undefined}
        maxFontSizeMultiplier={isDigitString ? CONFINED_TEXT_SCALE : undefined}
        placeholderTextColor={COLORS.muted}
        className={clsx(
          inputFrame(error),
          'w-full px-4 py-2 text-ink',
          isDigitString ? 'text-title web:text-title-confined' : 'text-heading'
        )}
        style={{
          fontFamily: INPUT_FONT,
          writingDirection: isDigitString ? 'ltr' : direction,
          textAlign: isDigitString ? 'center' : startSide,
        }}
      />
    </Field>
  );
};
