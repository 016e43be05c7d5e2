import type { ReactElement } from 'react';
import { DataTable, SearchInput } from 'react-admin';
import type { Schemas } from '../../api/client';
import { ResourceList } from '../../components/ResourceList';
import { getHijriMonthName } from '../../../../src/features/calendar/hijriMonthNames';

const Column = DataTable.Col<Schemas['StaffCalendarEvent']>;

const filters = [<SearchInput source="q" alwaysOn />];

export function CalendarEventList(): ReactElement {
  return (
    <ResourceList
      createLabel="Nouvel événement"
      emptyMessage="Aucun événement pour le moment."
      filters={filters}
      sort={{ field: 'dayOrder', order: 'ASC' }}
    >
      <DataTable bulkActionButtons={false}>
        <Column source="title" label="Titre" sx={{ fontWeight: 500 }} />
        <Column
          source="dayOrder"
          label="Date hégirienne"
          render={({ hijriDay, hijriMonth }) =>
            `${hijriDay} ${getHijriMonthName(hijriMonth)}`
          }
        />
        <Column
          source="dayCount"
          label="Durée"
          render={({ dayCount }) =>
            dayCount === 1 ? '1 jour' : `${dayCount} jours`
          }
        />
      </DataTable>
    </ResourceList>
  );
}
