import SendIcon from '@mui/icons-material/SendOutlined';
import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { Confirm, useNotify, useRedirect } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { normalizeText } from '../../../../src/http/normalizeText';
import { getErrorCode } from '../../api/errors';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { MarkdownInput } from '../../components/MarkdownInput';
import { AnswerConflictAlert } from './AnswerConflictAlert';
import type { AssignedQuestion } from './labels';
import { QuoteVerseButton } from './QuoteVerseButton';
import {
  toAnswerValues,
  useAssignedQuestion,
  type AnswerValues,
} from './useAssignedQuestion';

const AUTOSAVE_DELAY_MS = 1500;

function describePublication(isPublic: boolean, isRedacted: boolean): string {
  if (!isPublic) return 'Votre réponse ne sera pas publiée.';
  return `Tout le monde pourra lire ${isRedacted ? 'la version publiée' : 'votre réponse'} dans l’application.`;
}

/** Writes a first answer, with a draft, or corrects an answer that was sent. */
export function AnswerEditor({
  initialQuestion,
}: {
  initialQuestion: AssignedQuestion;
}): ReactElement {
  const { question, conflictingQuestion, saveDraft, sendAnswer, rebase } =
    useAssignedQuestion(initialQuestion);
  const { id, isPublic } = question;
  const isCorrection = question.status === 'answered';
  const isRedacted = isPublic && question.publishedAnswer !== question.answer;
  const notify = useNotify();
  const redirect = useRedirect();
  const queryClient = useQueryClient();
  const { setValue, reset } = useFormContext<AnswerValues>();
  const { answer = '', publishedAnswer = '' } = useWatch<AnswerValues>();
  const [isConfirming, setIsConfirming] = useState(false);
  // A shared scope runs the writes in order, so that an old text never overwrites a newer one.
  const autosave = useMutation({ scope: { id }, mutationFn: saveDraft });
  const send = useMutation({
    scope: { id },
    mutationFn: sendAnswer,
    onSettled: () => setIsConfirming(false),
  });
  const storedValues = toAnswerValues(question);
  const isSaved =
    normalizeText(answer) === storedValues.answer &&
    (!isRedacted ||
      normalizeText(publishedAnswer) === storedValues.publishedAnswer);
  const needsAutosave =
    !isCorrection && !isSaved && !conflictingQuestion && !send.isPending;
  const { error } = send.submittedAt > autosave.submittedAt ? send : autosave;

  const { mutate: startAutosave } = autosave;
  useEffect(() => {
    if (!needsAutosave) return;
    const timer = setTimeout(() => startAutosave(answer), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [needsAutosave, startAutosave, answer]);

  function keepText(storedQuestion: AssignedQuestion): void {
    // An editor's newer redaction is never undone.
    if (storedQuestion.publishedAnswer !== question.publishedAnswer) {
      setValue('publishedAnswer', storedQuestion.publishedAnswer ?? '');
    }
    rebase(storedQuestion);
  }

  function loadText(storedQuestion: AssignedQuestion): void {
    reset(toAnswerValues(storedQuestion));
    rebase(storedQuestion);
  }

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
      <LeaveConfirmation hasUnsavedWork={() => !isSaved && !send.isSuccess} />
      <MarkdownInput
        source="answer"
        label="Votre réponse"
        height={400}
        helperText="Votre titre signe la réponse, sans votre nom. L’identité de la personne ne vous est pas communiquée."
      />
      {isRedacted && (
        <MarkdownInput
          source="publishedAnswer"
          label="Version publiée"
          helperText="La rédaction en a retiré des détails personnels. Reportez-y votre correction, sans les remettre."
        />
      )}
      {conflictingQuestion && (
        <AnswerConflictAlert
          storedQuestion={conflictingQuestion}
          onKeep={() => keepText(conflictingQuestion)}
          onLoad={() => loadText(conflictingQuestion)}
        />
      )}
      {error && getErrorCode(error) !== 'version_conflict' && (
        <Alert severity="error" sx={{ mb: 2 }}>
          {error.message} Votre texte est toujours là, mais{' '}
          {error === send.error
            ? 'son envoi n’est pas confirmé.'
            : 'il n’est pas enregistré.'}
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
        {needsAutosave && autosave.isError && (
          <Button variant="outlined" onClick={() => startAutosave(answer)}>
            Enregistrer le brouillon
          </Button>
        )}
        <Button
          variant="contained"
          startIcon={<SendIcon />}
          disabled={
            !answer.trim() ||
            (isCorrection && isSaved) ||
            conflictingQuestion !== null
          }
          onClick={() => setIsConfirming(true)}
        >
          {sendLabel}
        </Button>
      </Stack>
      <Confirm
        isOpen={isConfirming}
        loading={send.isPending}
        title={`${sendLabel}\u00a0?`}
        content={`${normalizeText(answer) === question.answer ? '' : 'La personne sera prévenue.'} ${describePublication(isPublic, isRedacted)}`}
        confirm="Envoyer"
        onConfirm={() => send.mutate({ answer, publishedAnswer })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
