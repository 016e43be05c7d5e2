import { useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import { normalizeContact } from '../../domain/partners/contact';
import { useDraftForm, type DraftForm } from '../../hooks/useDraftForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import type { ScreenParams } from '../../navigation/types';
import type { RequestDraft } from '../../services/partners/uploadRequest';

export type RequestValues = Omit<RequestDraft, 'partner'>;

const TEXT_FIELD_NAMES = ['contactName', 'contact', 'message'] as const;

interface RequestForm extends DraftForm<RequestValues> {
  /** Why the chosen file is not attached, or was refused. Nothing is sent until it is cleared. */
  attachmentError: string | undefined;
  setAttachmentError: (message: string | undefined) => void;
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
  const showToast = useToast();
  const handleSaveError = useSaveErrorHandler();
  const [id] = useState(() => rejectedId ?? uuid.v4());
  const [rejectedItem] = useState(() =>
    partnerRequests.queue.listItems().find((item) => item.id === rejectedId),
  );
  const [queuedId, setQueuedId] = useState<string>();
  const [attachmentError, setAttachmentError] = useState(
    rejectedItem?.rejection?.fields?.file,
  );
  const draftForm = useDraftForm<RequestValues>({
    name: `partnerRequest:${rejectedId ?? partner.id}`,
    hasContent: ({ message, attachment }) =>
      message.trim() !== '' || attachment !== null,
    defaultValues: rejectedItem?.payload ?? {
      contactName: user?.displayName ?? '',
      contact: user?.email ?? '',
      message: '',
      translationDirection: partner.kind === 'translation' ? 'fr_ar' : null,
      attachment: null,
    },
  });
  const { form, discardDraft } = draftForm;

  useEffect(() => {
    for (const name of TEXT_FIELD_NAMES) {
      const message = rejectedItem?.rejection?.fields?.[name];
      if (message) form.setError(name, { message });
    }
  }, [form, rejectedItem]);

  useEffect(
    () => () => void partnerRequests.removeUnusedAttachments(),
    [partnerRequests],
  );

  const submit = useFormSubmit(form, {}, async (values) => {
    if (attachmentError) return showToast(t('partners.attachment.unresolved'));
    try {
      await partnerRequests.queue.enqueue(id, {
        ...values,
        partner,
        contactName: values.contactName.trim(),
        contact: normalizeContact(values.contact),
        message: values.message.trim(),
      });
      discardDraft();
      setQueuedId(id);
    } catch (error) {
      handleSaveError(error);
    }
  });

  return {
    ...draftForm,
    attachmentError,
    setAttachmentError,
    submit,
    queuedId,
  };
}
