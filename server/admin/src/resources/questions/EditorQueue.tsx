import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { QuestionQueue } from './QuestionQueue';
import { ScholarField } from './ScholarField';

export function EditorQueue(): ReactElement {
  return (
    <QuestionQueue
      tabs={[
        {
          status: 'pending',
          label: 'À confier',
          emptyMessage: 'Aucune question à confier.',
        },
        {
          status: 'assigned',
          label: 'Confiées',
          emptyMessage: 'Aucune question n’attend un savant.',
        },
        {
          status: 'answered',
          label: 'Répondues',
          emptyMessage: 'Aucune réponse pour le moment.',
        },
        {
          status: 'rejected',
          label: 'Refusées',
          emptyMessage: 'Aucune question refusée.',
        },
      ]}
    >
      <DataTable.Col label="Savant" field={ScholarField} />
    </QuestionQueue>
  );
}
