import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Screen, ScreenBody, ScreenHeader } from '../../components/ui';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { PasswordField } from './fields';
import { FormIntroduction } from './FormIntroduction';
import { SubmitButton } from './SubmitButton';
import { useCloseWithToast } from './useCloseWithToast';

export function ChangePasswordScreen(): ReactElement {
  const { api } = useServices();
  const closeWithToast = useCloseWithToast();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });
  const submit = useFormSubmit(
    form,
    { password: 'password', newPassword: 'newPassword' },
    async (body) => {
      await api.put('/account/password', { body });
      closeWithToast(t('account.password.done'));
    },
  );
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <FormIntroduction
          icon="lock-outline"
          title={t('account.password.title')}
          message={t('account.password.notice')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('account.fields.currentPassword')}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('account.fields.newPassword')}
          isNew
          isLast
          onSubmitEditing={submit}
        />
        <SubmitButton
          control={form.control}
          label={t('common.save')}
          onPress={submit}
        />
      </ScreenBody>
    </Screen>
  );
}
