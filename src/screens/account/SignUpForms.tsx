import type { ReactElement } from 'react';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { CodeField } from './CodeField';
import { EmailField, NameField, PasswordField } from './fields';
import { FormIntroduction } from './FormIntroduction';
import { ResendCodeButton } from './ResendCodeButton';
import { toSignUpBody, type StepProps } from './signInSteps';
import { StepLink } from './StepLink';
import { SubmitButton } from './SubmitButton';

export function SignUpForm({ form, openStep }: StepProps): ReactElement {
  const { api } = useServices();
  const { control } = form;
  const submit = useFormSubmit(
    form,
    { displayName: 'displayName', email: 'email', password: 'newPassword' },
    async (values) => {
      await api.post('/auth/signup', { body: toSignUpBody(values) });
      openStep('verifyEmail');
    },
  );
  return (
    <>
      <FormIntroduction
        title={t('account.signUp.title')}
        message={t('account.signUp.message')}
      />
      <NameField
        control={control}
        name="displayName"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('account.fields.password')}
        isNew
        isLast
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={control}
        label={t('account.signUp.submit')}
        onPress={submit}
      />
      <StepLink
        question={t('account.signUp.hasAccount')}
        label={t('account.signIn.action')}
        onPress={() => openStep('signIn')}
      />
    </>
  );
}

export function VerifyEmailForm({
  form,
  completeSignIn,
}: StepProps): ReactElement {
  const { api } = useServices();
  const body = toSignUpBody(form.getValues());
  const submit = useFormSubmit(form, { code: 'code' }, ({ code }) =>
    api.post('/auth/verify', { body: { ...body, code } }).then(completeSignIn),
  );
  return (
    <>
      <FormIntroduction
        icon="email-outline"
        title={t('account.code.title')}
        message={t('account.code.message')}
        email={body.email.trim()}
      />
      <CodeField control={form.control} onComplete={submit} />
      <SubmitButton
        control={form.control}
        label={t('account.code.submit')}
        onPress={submit}
      />
      <ResendCodeButton sendCode={() => api.post('/auth/signup', { body })} />
    </>
  );
}
