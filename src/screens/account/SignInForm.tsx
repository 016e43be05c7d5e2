import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { EmailField, PasswordField } from './fields';
import { FormIntroduction } from './FormIntroduction';
import type { StepProps } from './signInSteps';
import { StepLink } from './StepLink';
import { SubmitButton } from './SubmitButton';

export function SignInForm({
  form,
  openStep,
  completeSignIn,
}: StepProps): ReactElement {
  const { api } = useServices();
  const { control } = form;
  const submit = useFormSubmit(
    form,
    { email: 'email', password: 'password' },
    ({ email, password }) =>
      api
        .post('/auth/signin', { body: { email, password } })
        .then(completeSignIn),
  );
  return (
    <>
      <FormIntroduction
        title={t('account.signIn.title')}
        message={t('account.signIn.message')}
      />
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.fields.password')}
        isLast
        onSubmitEditing={submit}
      />
      <Button
        variant="text"
        label={t('account.signIn.forgotPassword')}
        style={styles.forgotPassword}
        onPress={() => openStep('requestReset')}
      />
      <SubmitButton
        control={control}
        label={t('account.signIn.action')}
        onPress={submit}
      />
      <StepLink
        question={t('account.signIn.noAccount')}
        label={t('account.signUp.action')}
        onPress={() => openStep('signUp')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
