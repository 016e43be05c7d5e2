import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { PositionField } from '../../components/PositionField';
import { ResourceList } from '../../components/ResourceList';
import { StatusChip } from '../../components/StatusChip';
import { KIND_LABELS, type PartnerRecord } from './labels';

const Column = DataTable.Col<PartnerRecord>;

export function PartnerList(): ReactElement {
  return (
    <ResourceList
      createLabel="Nouveau partenaire"
      emptyMessage="Aucun partenaire pour le moment."
      sort={{ field: 'position', order: 'ASC' }}
    >
      <DataTable bulkActionButtons={false}>
        <Column label="Ordre" sx={{ width: 140 }}>
          <PositionField titleSource="name" />
        </Column>
        <Column source="name" label="Nom" disableSort />
        <Column label="Activité" render={({ kind }) => KIND_LABELS[kind]} />
        <Column source="email" label="Adresse e-mail" disableSort />
        <Column
          label="État"
          render={({ isPublished }) => (
            <StatusChip
              label={isPublished ? 'Visible' : 'Masqué'}
              tone={isPublished ? 'positive' : 'neutral'}
            />
          )}
        />
      </DataTable>
    </ResourceList>
  );
}
