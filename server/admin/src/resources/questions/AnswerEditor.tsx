import SendIcon from '@mui/icons-material/SendOutlined';
import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { Confirm, useNotify, useRedirect } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { api } from '../../api/client';
import { MarkdownInput } from '../../components/MarkdownInput';
import type { AssignedQuestion } from './labels';
import { LeaveConfirmation } from './LeaveConfirmation';
import { QuoteVerseButton } from './QuoteVerseButton';
import { useDraftAutosave } from './useDraftAutosave';

/** Writes a first answer, with a draft, or corrects an answer that was sent. */
export function AnswerEditor({
  question,
}: {
  question: AssignedQuestion;
}): ReactElement {
  const { id, version, isPublic } = question;
  const isCorrection = question.status === 'answered';
  const notify = useNotify();
  const redirect = useRedirect();
  const queryClient = useQueryClient();
  const { setValue } = useFormContext();
  const answer: string = useWatch({ name: 'answer' }) ?? '';
  const [isConfirming, setIsConfirming] = useState(false);
  const send = useMutation({
    mutationFn: () =>
      api.PUT('/staff/assigned-questions/{id}/answer', {
        params: { path: { id } },
        body: { answer, version },
      }),
    onSettled: () => setIsConfirming(false),
  });
  const canSaveDraft = !isCorrection && !send.isPending && !send.isSuccess;
  const draft = useDraftAutosave(question, answer, canSaveDraft);
  const isUnchanged = answer === question.publishedAnswer;
  const isSaved = isCorrection ? isUnchanged : draft.isSaved;
  const error = send.error ?? draft.error;

  // Leaves after the render that disables `LeaveConfirmation`.
  useEffect(() => {
    if (!send.isSuccess) return;
    notify('Réponse envoyée');
    queryClient.removeQueries({ queryKey: ['assigned-questions'] });
    redirect('list', 'assigned-questions');
  }, [send.isSuccess, notify, queryClient, redirect]);

  const sendLabel = isCorrection
    ? 'Envoyer la correction'
    : 'Envoyer la réponse';
  return (
    <>
      <LeaveConfirmation isEnabled={!isSaved && !send.isSuccess} />
      <MarkdownInput
        source="answer"
        label="Votre réponse"
        height={400}
        helperText="Votre titre signe la réponse, sans votre nom. L’identité de la personne ne vous est pas communiquée."
      />
      {error && (
        <Alert severity="error" sx={{ mb: 2 }}>
          {error.message} Votre texte est toujours là, mais il n’est pas
          enregistré.
        </Alert>
      )}
      <Stack
        direction="row"
        sx={{ mt: 2, gap: 1.5, flexWrap: 'wrap', alignItems: 'center' }}
      >
        <QuoteVerseButton
          onQuote={(quotation) =>
            setValue(
              'answer',
              `${answer.trim()}\n\n${quotation}\n\n`.trimStart(),
            )
          }
        />
        <Box sx={{ flex: 1 }} />
        <Typography role="status" variant="body2" color="textSecondary">
          {!isCorrection && isSaved && answer && 'Brouillon enregistré'}
        </Typography>
        {!isCorrection && (
          <Button variant="outlined" disabled={isSaved} onClick={draft.save}>
            Enregistrer le brouillon
          </Button>
        )}
        <Button
          variant="contained"
          startIcon={<SendIcon />}
          disabled={!answer.trim() || isUnchanged}
          onClick={() => setIsConfirming(true)}
        >
          {sendLabel}
        </Button>
      </Stack>
      <Confirm
        isOpen={isConfirming}
        loading={send.isPending}
        title={`${sendLabel}\u00a0?`}
        content={
          isPublic
            ? 'La personne sera prévenue, et tout le monde pourra lire votre réponse dans l’application.'
            : 'La personne sera prévenue. Votre réponse ne sera pas publiée.'
        }
        confirm="Envoyer"
        onConfirm={() => send.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
