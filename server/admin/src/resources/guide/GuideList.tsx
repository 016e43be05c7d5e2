import { Stack, Tab, Tabs, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  CreateButton,
  DataTable,
  SearchInput,
  TopToolbar,
  useListContext,
} from 'react-admin';
import { createSelectFilter } from '../../components/createSelectFilter';
import { formatDateTime } from '../../components/formatDateTime';
import { ImageThumbnail } from '../../components/ImageThumbnail';
import { NoResults } from '../../components/NoResults';
import { PositionField } from '../../components/PositionField';
import { PublicationChip } from '../../components/PublicationChip';
import { ResourceList } from '../../components/ResourceList';
import { TOPIC_LABELS, TYPE_LABELS, type GuideRecord } from './labels';

const Column = DataTable.Col<GuideRecord>;

const filters = [
  <SearchInput key="q" source="q" alwaysOn />,
  createSelectFilter('topic', 'Thème', TOPIC_LABELS),
];

function useSelectedType(): GuideRecord['type'] {
  return useListContext().filterValues.type ?? 'reminder';
}

function GuideActions(): ReactElement {
  const type = useSelectedType();
  return (
    <TopToolbar sx={{ pb: 1 }}>
      <CreateButton
        label={TYPE_LABELS[type].create}
        to={`/guide-items/create?source=${JSON.stringify({ type })}`}
        variant="contained"
        size="medium"
      />
    </TopToolbar>
  );
}

function formatSubtitle(item: GuideRecord): string | null {
  const { type, steps, verseReference, source } = item;
  if (type === 'illustrated') {
    return `${steps.length} étape${steps.length > 1 ? 's' : ''}`;
  }
  return verseReference ? `Coran ${verseReference}` : source;
}

function renderTitle(item: GuideRecord): ReactElement {
  return (
    <Stack direction="row" sx={{ gap: 1.5, alignItems: 'center' }}>
      {item.type === 'illustrated' && (
        <ImageThumbnail
          imageId={item.steps[0]?.imageId}
          width={64}
          height={48}
        />
      )}
      <Stack sx={{ fontWeight: 500, overflowWrap: 'anywhere' }}>
        {item.title}
        <Typography variant="body2" color="textSecondary">
          {formatSubtitle(item)}
        </Typography>
      </Stack>
    </Stack>
  );
}

function GuideTable(): ReactElement {
  const { filterValues, setFilters } = useListContext();
  // Each type is ordered separately, and a row's index is known only in its whole list.
  const isReorderable =
    filterValues.type && !filterValues.q && !filterValues.topic;
  return (
    <>
      <Tabs
        value={useSelectedType()}
        onChange={(_event, type) => setFilters({ ...filterValues, type })}
        variant="scrollable"
        aria-label="Type de contenu"
      >
        {Object.entries(TYPE_LABELS).map(([type, { tab }]) => (
          <Tab key={type} value={type} label={tab} />
        ))}
      </Tabs>
      <DataTable
        bulkActionButtons={false}
        empty={
          <NoResults
            tabFilter="type"
            emptyMessage="Aucun contenu de ce type pour le moment."
          />
        }
      >
        {isReorderable && (
          <Column label="Ordre" sx={{ width: 140 }}>
            <PositionField />
          </Column>
        )}
        <Column label="Titre" render={renderTitle} />
        <Column label="Thème" render={({ topic }) => TOPIC_LABELS[topic]} />
        <Column
          label="État"
          render={({ status }) => <PublicationChip status={status} />}
        />
        <Column
          label="Modification"
          render={({ updatedAt }) => formatDateTime(updatedAt)}
        />
      </DataTable>
    </>
  );
}

export function GuideList(): ReactElement {
  return (
    <ResourceList
      emptyMessage="Aucun contenu pour le moment."
      actions={<GuideActions />}
      filters={filters}
      filterDefaultValues={{ type: 'reminder' }}
      sort={{ field: 'position', order: 'ASC' }}
    >
      <GuideTable />
    </ResourceList>
  );
}
