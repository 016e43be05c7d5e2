import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Screen, ScreenBody, ScreenHeader } from '../../components/ui';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { NameField } from './fields';
import { FormIntroduction } from './FormIntroduction';
import { SubmitButton } from './SubmitButton';
import { useCloseWithToast } from './useCloseWithToast';

export function ChangeNameScreen(): ReactElement {
  const { session } = useServices();
  const { user } = useSession();
  const closeWithToast = useCloseWithToast();
  const form = useForm({
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const submit = useFormSubmit(
    form,
    { displayName: 'displayName' },
    async ({ displayName }) => {
      await session.changeName(displayName);
      closeWithToast(t('account.name.done'));
    },
  );
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <FormIntroduction
          icon="account-edit-outline"
          title={t('account.name.title')}
          message={t('account.name.hint')}
        />
        <NameField
          control={form.control}
          name="displayName"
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
