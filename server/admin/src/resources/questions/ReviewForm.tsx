import { Alert, AlertTitle, Box, Button } from '@mui/material';
import type { ReactElement } from 'react';
import {
  ReferenceInput,
  required,
  SelectInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { Link } from 'react-router';
import { MarkdownInput } from '../../components/MarkdownInput';
import { ResourceForm } from '../../components/ResourceForm';
import type { StaffUser } from '../users/labels';
import { getUnavailability, STATUS_CHIPS, type StaffQuestion } from './labels';
import { QuestionPanel } from './QuestionPanel';
import { RejectButton } from './RejectButton';

function formatScholar(scholar: StaffUser): string {
  const detail = getUnavailability(scholar) ?? scholar.scholarTitle;
  return `${scholar.displayName} · ${detail}`;
}

function ScholarInput(): ReactElement {
  return (
    <ReferenceInput
      source="scholarId"
      reference="users"
      filter={{ role: 'scholar', isActive: true }}
      sort={{ field: 'displayName', order: 'ASC' }}
      perPage={1000}
    >
      <SelectInput
        label="Savant"
        optionText={formatScholar}
        emptyText="Personne"
        helperText="Il est prévenu par e-mail. Changer de savant efface le brouillon du précédent."
        sx={{ mt: 2 }}
      />
    </ReferenceInput>
  );
}

export function ReviewForm(): ReactElement | null {
  const question = useRecordContext<StaffQuestion>();
  if (!question) return null;
  const { status } = question;
  const panel = (
    <QuestionPanel
      question={question}
      text={question.text || 'La personne a supprimé cette question.'}
      statusChip={STATUS_CHIPS[status]}
    />
  );

  if (status === 'rejected' || status === 'withdrawn') {
    return (
      <Box sx={{ p: 3 }}>
        {panel}
        {question.rejectionReason && (
          <Alert severity="warning" sx={{ mb: 2, whiteSpace: 'pre-wrap' }}>
            <AlertTitle>Motif du refus</AlertTitle>
            {question.rejectionReason}
          </Alert>
        )}
        <Button component={Link} to="/questions">
          Retour aux questions
        </Button>
      </Box>
    );
  }

  const isAnswered = status === 'answered';
  return (
    <ResourceForm
      deleteButton={false}
      actions={!isAnswered && <RejectButton id={question.id} />}
    >
      {panel}
      <TextInput
        source="publishedText"
        label="Formulation anonyme"
        helperText="Retirez les noms, les lieux et tout détail personnel. Le savant et le public ne lisent que ce texte."
        validate={required()}
        minRows={3}
        multiline
        sx={{ mb: 1 }}
      />
      {isAnswered ? (
        <MarkdownInput
          source="publishedAnswer"
          label={`Réponse · ${question.scholarTitle}`}
          helperText="N’en retirez que les détails personnels. La personne garde la réponse d’origine."
          validate={required()}
        />
      ) : (
        <ScholarInput />
      )}
    </ResourceForm>
  );
}
