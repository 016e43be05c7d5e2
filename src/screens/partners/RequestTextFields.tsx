import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../components/ui';
import { isValidContact } from '../../domain/partners/contact';
import {
  MAX_REQUEST_MESSAGE_LENGTH,
  MAX_CONTACT_NAME_LENGTH,
} from '../../domain/api/rules.generated';
import { t } from '../../i18n';
import type { Partner } from '../../services/queries/partnerQueries';
import type { RequestValues } from './useRequestForm';

interface RequestTextFieldsProps {
  form: UseFormReturn<RequestValues>;
  kind: Partner['kind'];
}

export function RequestTextFields({
  form: { control, setFocus },
  kind,
}: RequestTextFieldsProps): ReactElement {
  function createTextRules(requiredMessage: string, maxLength: number) {
    return {
      validate(text: string): true | string {
        const characterCount = [...text.trim()].length;
        if (characterCount === 0) return requiredMessage;
        return (
          characterCount <= maxLength ||
          t('partners.form.tooLong', { maxLength, characterCount })
        );
      },
    };
  }

  return (
    <>
      <FormTextField
        control={control}
        name="contactName"
        label={t('partners.form.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('contact')}
        rules={createTextRules(
          t('partners.form.nameRequired'),
          MAX_CONTACT_NAME_LENGTH,
        )}
      />
      <FormTextField
        control={control}
        name="contact"
        label={t('partners.form.contact')}
        hint={t('partners.form.contactHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('message')}
        rules={{
          validate: (contact: string) =>
            isValidContact(contact) || t('partners.form.contactInvalid'),
        }}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('partners.form.message')}
        placeholder={t(`partners.form.placeholders.${kind}`)}
        multiline
        rules={createTextRules(
          t('partners.form.messageRequired'),
          MAX_REQUEST_MESSAGE_LENGTH,
        )}
      />
    </>
  );
}
