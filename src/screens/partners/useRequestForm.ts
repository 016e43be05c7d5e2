import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import uuid from 'react-native-uuid';
import { normalizeContact } from '../../domain/partners/contact';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { ScreenParams } from '../../navigation/types';
import type { RequestDraft } from '../../services/partners/uploadRequest';

export type RequestValues = Omit<RequestDraft, 'partner'>;

/** The form's field for each field that the server can refuse. */
const FIELD_NAMES = {
  contactName: 'contactName',
  contact: 'contact',
  message: 'message',
  file: 'attachment',
} as const;

interface RequestForm {
  form: UseFormReturn<RequestValues>;
  submit: () => void;
  /** The request's id, once it is stored in the outbox. */
  queuedId: string | undefined;
}

export function useRequestForm({
  partner,
  rejectedId,
}: ScreenParams['PartnerRequestForm']): RequestForm {
  const { partnerRequests } = useServices();
  const { user } = useSession();
  const handleSaveError = useSaveErrorHandler();
  const [id] = useState(() => rejectedId ?? uuid.v4());
  const [rejectedItem] = useState(() =>
    partnerRequests.queue.listItems().find((item) => item.id === rejectedId),
  );
  const [queuedId, setQueuedId] = useState<string>();
  const form = useForm<RequestValues>({
    defaultValues: rejectedItem?.payload ?? {
      contactName: user?.displayName ?? '',
      contact: user?.email ?? '',
      message: '',
      translationDirection: partner.kind === 'translation' ? 'fr_ar' : null,
      attachment: null,
    },
  });

  useEffect(() => {
    for (const [serverName, name] of Object.entries(FIELD_NAMES)) {
      const message = rejectedItem?.rejection?.fields?.[serverName];
      if (message) form.setError(name, { message });
    }
  }, [form, rejectedItem]);

  useEffect(
    () => () => void partnerRequests.removeUnusedAttachments(),
    [partnerRequests],
  );

  const submit = useFormSubmit(form, {}, async (values) => {
    try {
      await partnerRequests.queue.enqueue(id, {
        ...values,
        partner,
        contactName: values.contactName.trim(),
        contact: normalizeContact(values.contact),
        message: values.message.trim(),
      });
      setQueuedId(id);
    } catch (error) {
      handleSaveError(error);
    }
  });

  return { form, submit, queuedId };
}
