import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { OfflineError } from '../../services/api/ApiError';
import { PasswordField } from './fields';
import { SubmitButton } from './SubmitButton';
import { useCloseWithToast } from './useCloseWithToast';

const DELETED_DATA = [
  { name: 'will', icon: 'script-text-outline' },
  { name: 'questions', icon: 'message-question-outline' },
  { name: 'records', icon: 'bookmark-outline' },
  { name: 'requests', icon: 'handshake-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { session } = useServices();
  const closeWithToast = useCloseWithToast();
  const form = useForm({ defaultValues: { password: '' } });
  const submit = useFormSubmit(
    form,
    { password: 'password' },
    async ({ password }) => {
      try {
        await session.deleteAccount(password);
        closeWithToast(t('account.deletion.done'));
      } catch (error) {
        if (!(error instanceof OfflineError)) throw error;
        form.setError('root', { message: t('account.deletion.unconfirmed') });
      }
    },
  );
  return (
    <Screen>
      <ScreenHeader title={t('account.deletion.title')} />
      <ScreenBody>
        <Notice tone="error" message={t('account.deletion.message')} />
        <ListGroup>
          {DELETED_DATA.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`account.deletion.${name}`)}
            />
          ))}
        </ListGroup>
        <PasswordField
          control={form.control}
          name="password"
          label={t('account.fields.password')}
          hint={t('account.deletion.passwordHint')}
          isLast
          // Only the button deletes.
          onSubmitEditing={Keyboard.dismiss}
        />
        <SubmitButton
          control={form.control}
          variant="danger"
          label={t('account.deletion.submit')}
          onPress={submit}
        />
      </ScreenBody>
    </Screen>
  );
}
