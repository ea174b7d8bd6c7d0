import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@autocross/rules/account';
import { type ReactElement, useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextScale, useTheme } from '~/hooks/use-theme';
import { RADIUS, space } from '~/lib/theme';
import { IconButton } from './icon-button';
import { FormField } from './text-field';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** A password that is being chosen, which password managers offer to make up. */
  isNew?: boolean;
  onSubmit: () => void;
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { isNew, onSubmit, ...field } = props;
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const { colors } = useTheme();
  const labelHeight = 20 * Math.min(useTextScale(), 2);
  const count = MIN_PASSWORD_LENGTH;

  const validate = (text: string): true | string => {
    if (isNew) return text.length >= count || t('account.passwordShort', { count });
    return text !== '' || t('account.passwordMissing');
  };
  return (
    <View>
      <FormField
        {...field}
        hint={isNew ? t('account.passwordHint', { count }) : undefined}
        validate={validate}
        secureTextEntry={!shown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_PASSWORD_LENGTH}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
      <View style={[styles.eye, { top: labelHeight + space.xs, backgroundColor: colors.surface }]}>
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  eye: { position: 'absolute', right: 0, margin: 2, borderRadius: RADIUS },
});
