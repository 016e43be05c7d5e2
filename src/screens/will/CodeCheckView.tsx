import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  AppText,
  Button,
  FormTextField,
  Notice,
  SectionHeader,
} from '../../components/ui';
import { normalizeRecoveryCode } from '../../domain/will/recoveryCode';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { CodeCard } from './CodeCard';
import { footerStyles, WillLayout } from './WillLayout';

interface CodeCheckViewProps {
  groups: string[];
  onBack: () => void;
  onConfirmed: () => void;
}

/** Hides the code and asks for one of its groups, a new one after each look at the code. */
export function CodeCheckView({
  groups,
  onBack,
  onConfirmed,
}: CodeCheckViewProps): ReactElement {
  const { will } = useServices();
  const showToast = useToast();
  const [groupIndex] = useState(() =>
    Math.floor(Math.random() * groups.length),
  );
  const number = groupIndex + 1;
  const form = useForm({
    defaultValues: { group: '' },
    reValidateMode: 'onSubmit',
  });
  const submit = useFormSubmit(form, {}, async () => {
    await will.confirmCode();
    onConfirmed();
    showToast(t('will.code.check.done'));
  });
  const rootMessage = form.formState.errors.root?.message;
  return (
    <WillLayout
      footer={
        <>
          <Button
            label={t('will.code.check.back')}
            variant="outline"
            onPress={onBack}
            style={footerStyles.button}
          />
          <Button
            label={t('will.code.check.action')}
            onPress={submit}
            style={footerStyles.button}
          />
        </>
      }
    >
      <SectionHeader title={t('will.code.check.title')} />
      <AppText color="textSecondary">
        {t('will.code.check.message', { number })}
      </AppText>
      <CodeCard
        groups={groups.map((group, index) =>
          group.replace(/./g, index === groupIndex ? '?' : '•'),
        )}
      />
      <FormTextField
        control={form.control}
        name="group"
        label={t('will.code.check.label', { number })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        onSubmitEditing={submit}
        rules={{
          validate: (text: string) =>
            normalizeRecoveryCode(text) === groups[groupIndex] ||
            t('will.code.check.wrong', { number }),
        }}
      />
      {rootMessage && <Notice tone="error" message={rootMessage} />}
    </WillLayout>
  );
}
