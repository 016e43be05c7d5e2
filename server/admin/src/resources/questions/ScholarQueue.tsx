import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Link } from 'react-router';
import type { AssignedQuestion } from './labels';
import { QuestionQueue } from './QuestionQueue';

function renderAction({ id, status, draft }: AssignedQuestion): ReactElement {
  const isAnswered = status === 'answered';
  const openLabel = draft ? 'Reprendre le brouillon' : 'Répondre';
  return (
    <Button
      component={Link}
      to={`/assigned-questions/${id}`}
      size="small"
      variant={isAnswered ? 'text' : 'contained'}
      onClick={(event) => event.stopPropagation()}
      sx={{ whiteSpace: 'nowrap', px: 2 }}
    >
      {isAnswered ? 'Relire' : openLabel}
    </Button>
  );
}

export function ScholarQueue(): ReactElement {
  return (
    <QuestionQueue
      tabs={[
        {
          status: 'assigned',
          label: 'À répondre',
          emptyMessage:
            'Vous êtes à jour. Un e-mail vous annoncera la prochaine question.',
        },
        {
          status: 'answered',
          label: 'Mes réponses',
          emptyMessage: 'Vos réponses s’afficheront ici.',
        },
      ]}
    >
      <DataTable.Col label="Réponse" align="right" render={renderAction} />
    </QuestionQueue>
  );
}
