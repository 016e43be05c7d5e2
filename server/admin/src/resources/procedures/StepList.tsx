import type { ReactElement } from 'react';
import { DataTable, required, SelectInput } from 'react-admin';
import { createChoices } from '../../components/choices';
import { NoResults } from '../../components/NoResults';
import { PositionField } from '../../components/PositionField';
import { ResourceList } from '../../components/ResourceList';
import { COUNTRY_LABELS, type StepRecord } from './labels';

const Column = DataTable.Col<StepRecord>;

// Steps are ordered within a country, so the filter cannot be emptied.
const filters = [
  <SelectInput
    source="countryCode"
    label="Pays"
    choices={createChoices(COUNTRY_LABELS)}
    validate={required()}
    resettable={false}
    alwaysOn
  />,
];

export function StepList(): ReactElement {
  return (
    <ResourceList
      createLabel="Nouvelle étape"
      emptyMessage="Aucune étape pour le moment."
      filters={filters}
      filterDefaultValues={{ countryCode: 'FR' }}
      sort={{ field: 'position', order: 'ASC' }}
    >
      <DataTable
        bulkActionButtons={false}
        empty={
          <NoResults
            tabFilter="countryCode"
            emptyMessage="Aucune étape pour ce pays."
          />
        }
      >
        <Column label="Ordre" sx={{ width: 140 }}>
          <PositionField />
        </Column>
        <Column source="title" label="Étape" disableSort />
        <Column
          label="Numéros"
          render={({ phone, otherPhones }) =>
            [phone, ...otherPhones.map(({ number }) => number)]
              .filter(Boolean)
              .join(', ')
          }
        />
      </DataTable>
    </ResourceList>
  );
}
