import { useState, type ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField, IconButton } from '../../components/ui';
import {
  isEmailAddress,
  MIN_PASSWORD_LENGTH,
} from '../../domain/account/credentials';
import { t } from '../../i18n';
import { spacing } from '../../theme';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The last field of a form shows "go" on its return key, and the others "next". */
  isLast?: boolean;
  hint?: string;
  onSubmitEditing: () => void;
}

function getReturnKeyProps(isLast = false) {
  return isLast
    ? ({ returnKeyType: 'go' } as const)
    : ({ returnKeyType: 'next', submitBehavior: 'submit' } as const);
}

export function NameField<Values extends FieldValues>({
  isLast,
  ...props
}: FieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...props}
      {...getReturnKeyProps(isLast)}
      label={t('account.fields.name')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      rules={{
        validate: (name: string) =>
          name.trim() !== '' || t('account.errors.nameRequired'),
      }}
    />
  );
}

export function EmailField<Values extends FieldValues>({
  isLast,
  ...props
}: FieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...props}
      {...getReturnKeyProps(isLast)}
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the `username` field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      rules={{
        required: t('account.errors.emailRequired'),
        validate: (email: string) =>
          isEmailAddress(email) || t('account.errors.emailInvalid'),
      }}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isLast,
  isNew = false,
  ...props
}: FieldProps<Values> & { label: string; isNew?: boolean }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const count = MIN_PASSWORD_LENGTH;
  function validateLength(password: string): true | string {
    if (!isNew) return password !== '' || t('account.errors.passwordRequired');
    return (
      [...password].length >= count ||
      t('account.errors.passwordTooShort', { count })
    );
  }
  return (
    <FormTextField
      hint={isNew ? t('account.fields.newPasswordHint', { count }) : undefined}
      {...props}
      {...getReturnKeyProps(isLast)}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      rules={{ validate: validateLength }}
      action={
        <View style={styles.toggle}>
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isRevealed
                ? 'account.fields.hidePassword'
                : 'account.fields.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Centres the button on the whole field, label included.
  toggle: { marginTop: -spacing.xl, margin: spacing.xs },
});
