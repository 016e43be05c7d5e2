import type { ReactElement } from 'react';
import { DataTable, SearchInput } from 'react-admin';
import type { Schemas } from '../../api/client';
import { formatDateTime } from '../../components/formatDateTime';
import { ResourceList } from '../../components/ResourceList';

const Column = DataTable.Col<Schemas['StaffTravelCountry']>;

export function CountryList(): ReactElement {
  return (
    <ResourceList
      createLabel="Nouveau pays"
      emptyMessage="Aucun pays pour le moment."
      filters={[<SearchInput key="q" source="q" alwaysOn />]}
      sort={{ field: 'name', order: 'ASC' }}
    >
      <DataTable bulkActionButtons={false}>
        <Column source="name" label="Pays" />
        <Column source="summary" label="En bref" />
        <Column label="Documents" render={(row) => row.documents.length} />
        <Column
          source="revisedAt"
          label="Mise à jour"
          render={(row) => formatDateTime(row.revisedAt)}
        />
      </DataTable>
    </ResourceList>
  );
}
