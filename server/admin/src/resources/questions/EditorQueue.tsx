import type { ReactElement } from 'react';
import { DataTable, FunctionField, ReferenceField } from 'react-admin';
import { StatusChip } from '../../components/StatusChip';
import type { StaffUser } from '../users/labels';
import { QuestionQueue } from './QuestionQueue';

function renderScholar({ displayName, isActive }: StaffUser): ReactElement {
  return (
    <>
      {displayName}{' '}
      {!isActive && <StatusChip label="Compte désactivé" tone="negative" />}
    </>
  );
}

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
      <DataTable.Col label="Savant">
        <ReferenceField
          source="scholarId"
          reference="users"
          link={false}
          empty="—"
        >
          <FunctionField render={renderScholar} />
        </ReferenceField>
      </DataTable.Col>
    </QuestionQueue>
  );
}
