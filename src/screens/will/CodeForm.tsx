import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, Notice } from '../../components/ui';
import { RECOVERY_CODE_LENGTH } from '../../domain/will/recoveryCode';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

export function CodeForm(): ReactElement {
  const { will } = useServices();
  const form = useForm({ defaultValues: { code: '' } });
  const submit = useFormSubmit(form, {}, async ({ code }) => {
    const error = await will.enterCode(code);
    if (!error) return;
    const length = RECOVERY_CODE_LENGTH;
    form.setError('code', {
      message: t(`will.codeEntry.${error}`, { length }),
    });
  });
  const rootMessage = form.formState.errors.root?.message;
  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t('will.code.label')}
        hint={t('will.codeEntry.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {rootMessage && <Notice tone="error" message={rootMessage} />}
      <Button label={t('will.codeEntry.action')} onPress={submit} />
    </>
  );
}
