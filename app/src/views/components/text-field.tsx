import { type ReactElement, type Ref, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { typeStyle } from '~/lib/theme';
import { Field, type FieldProps, useFieldBox } from './field';

const KEYPADS = {
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // The number pads of iOS, and so of Safari, have no minus sign.
  signed: Platform.select<TextInputProps>({
    ios: { keyboardType: 'numbers-and-punctuation' },
    android: { keyboardType: 'numeric' },
    default: {},
  }),
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Makes it a number field. The value stays the text that was typed. */
  keypad?: keyof typeof KEYPADS;
  /** A fuller name for screen readers. It should contain the label. */
  spokenLabel?: string;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, spokenLabel, hint, error, style, keypad, ...input } = props;
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ error, focused });
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={spokenLabel ?? label}
        aria-invalid={!!error}
        placeholderTextColor={colors.quiet}
        maxFontSizeMultiplier={2}
        {...(keypad && { ...KEYPADS[keypad], ...NUMBER_ENTRY })}
        {...input}
        onFocus={event => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[box, typeStyle(16), { color: colors.text }, input.multiline && styles.lines]}
      />
    </Field>
  );
}

const NUMBER_ENTRY: TextInputProps = {
  autoComplete: 'off',
  autoCorrect: false,
  selectTextOnFocus: true,
  returnKeyType: 'done',
  maxLength: 12,
};

interface FormFieldProps<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** For a form with no resolver: true, or the message to show. */
  validate?: (text: string) => true | string;
}

/** A `TextField` in a react-hook-form. A failed submit moves to the first field with an error. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  validate,
  ...props
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message ?? props.error}
    />
  );
}

const styles = StyleSheet.create({ lines: { minHeight: 110, textAlignVertical: 'top' } });
