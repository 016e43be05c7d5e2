import type { ReactElement } from 'react';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { CodeField } from './CodeField';
import { EmailField, PasswordField } from './fields';
import { FormIntroduction } from './FormIntroduction';
import { ResendCodeButton } from './ResendCodeButton';
import type { StepProps } from './signInSteps';
import { SubmitButton } from './SubmitButton';

export function RequestResetForm({ form, openStep }: StepProps): ReactElement {
  const { api } = useServices();
  const submit = useFormSubmit(form, { email: 'email' }, async ({ email }) => {
    await api.post('/auth/password-reset', { body: { email } });
    openStep('confirmReset');
  });
  return (
    <>
      <FormIntroduction
        icon="lock-question"
        title={t('account.reset.title')}
        message={t('account.reset.message')}
      />
      <EmailField
        control={form.control}
        name="email"
        isLast
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={form.control}
        label={t('account.reset.submit')}
        onPress={submit}
      />
    </>
  );
}

export function ConfirmResetForm({
  form,
  completeSignIn,
}: StepProps): ReactElement {
  const { api } = useServices();
  const { control } = form;
  const email = form.getValues('email').trim();
  const submit = useFormSubmit(
    form,
    { code: 'code', password: 'newPassword' },
    ({ code, newPassword }) =>
      api
        .post('/auth/password-reset/confirm', {
          body: { email, code, password: newPassword },
        })
        .then(completeSignIn),
  );
  return (
    <>
      <FormIntroduction
        icon="lock-reset"
        title={t('account.reset.confirmTitle')}
        message={t('account.reset.confirmMessage')}
        email={email}
      />
      <CodeField
        control={control}
        onComplete={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('account.fields.newPassword')}
        isNew
        isLast
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={control}
        label={t('account.reset.confirmSubmit')}
        onPress={submit}
      />
      <ResendCodeButton
        sendCode={() => api.post('/auth/password-reset', { body: { email } })}
      />
    </>
  );
}
