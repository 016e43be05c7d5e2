import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/api/ApiError';

interface ConfirmedActionProps {
  name: 'revoke' | 'delete';
  /** Resolves to the message that states the outcome. */
  run: () => Promise<string | undefined>;
}

/** A button that asks before an irreversible action, and reports its outcome. */
export function ConfirmedAction({
  name,
  run,
}: ConfirmedActionProps): ReactElement {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  // Toasts, because the outcome may remove this button from the screen.
  const mutation = useMutation({
    mutationFn: run,
    onSuccess: (message) => message && showToast(message),
    onError: (error) => showToast(getErrorMessage(error)),
  });
  return (
    <>
      <Button
        label={t(`questions.actions.${name}.label`)}
        icon={name === 'delete' ? 'trash-can-outline' : 'lock-outline'}
        variant={name === 'delete' ? 'dangerTonal' : 'tonal'}
        isBusy={mutation.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={name === 'delete'}
        title={t(`questions.actions.${name}.title`)}
        message={t(`questions.actions.${name}.message`)}
        confirmLabel={t(`questions.actions.${name}.confirmLabel`)}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => mutation.mutate()}
      />
    </>
  );
}
