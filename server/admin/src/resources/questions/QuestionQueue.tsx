import { Box, Tab, Tabs } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Count, DataTable, SearchInput, useListContext } from 'react-admin';
import { createSelectFilter } from '../../components/createSelectFilter';
import { formatDateTime } from '../../components/formatDateTime';
import { NoResults } from '../../components/NoResults';
import { ResourceList, WIDE_COLUMN_STYLE } from '../../components/ResourceList';
import { StatusChip } from '../../components/StatusChip';
import {
  getConsentChip,
  TOPIC_LABELS,
  type AssignedQuestion,
  type QuestionStatus,
} from './labels';

const REFRESH_INTERVAL_MS = 60_000;

const Column = DataTable.Col<Omit<AssignedQuestion, 'draft'>>;

const filters = [
  <SearchInput source="q" alwaysOn />,
  createSelectFilter('topic', 'Thème', TOPIC_LABELS),
];

const questionStyle = {
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 2,
  overflow: 'hidden',
  overflowWrap: 'anywhere',
  minWidth: { md: 220 },
  fontWeight: 500,
};

interface QueueTab {
  status: QuestionStatus;
  label: string;
  emptyMessage: string;
}

interface QuestionQueueProps {
  tabs: [QueueTab, ...QueueTab[]];
  /** Extra columns. */
  children: ReactNode;
}

/** Open questions are served oldest first, and closed ones are read newest first. */
function getSort(status: QuestionStatus) {
  const isOpen = status === 'pending' || status === 'assigned';
  return { field: 'createdAt', order: isOpen ? 'ASC' : 'DESC' } as const;
}

function QueueContent({ tabs, children }: QuestionQueueProps): ReactElement {
  const { filterValues, setFilters, setSort, sort } = useListContext();
  const activeTab = tabs.find(({ status }) => status === filterValues.status);

  function selectTab(status: QuestionStatus): void {
    setFilters({ ...filterValues, status });
    const { field, order } = getSort(status);
    // Setting the current sort again would reverse it.
    if (sort.field !== field || sort.order !== order) setSort({ field, order });
  }

  return (
    <>
      <Tabs
        aria-label="État des questions"
        variant="scrollable"
        value={activeTab?.status ?? false}
        onChange={(_event, status: QuestionStatus) => selectTab(status)}
        sx={{ px: 1, borderBottom: 1, borderColor: 'divider' }}
      >
        {tabs.map(({ status, label }) => (
          <Tab
            key={status}
            value={status}
            label={
              <span>
                {label} ·{' '}
                <Count
                  filter={{ ...filterValues, status }}
                  sx={{ font: 'inherit' }}
                />
              </span>
            }
          />
        ))}
      </Tabs>
      <DataTable
        bulkActionButtons={false}
        empty={
          <NoResults
            tabFilter="status"
            emptyMessage={activeTab?.emptyMessage}
          />
        }
        rowClick="edit"
      >
        <Column
          label="Question"
          render={({ publishedText }) => (
            <Box sx={questionStyle}>{publishedText}</Box>
          )}
        />
        <Column
          source="topic"
          label="Thème"
          sx={WIDE_COLUMN_STYLE}
          render={({ topic }) => TOPIC_LABELS[topic]}
        />
        <Column
          label="Publication"
          sx={WIDE_COLUMN_STYLE}
          render={(question) => <StatusChip {...getConsentChip(question)} />}
        />
        <Column
          source="createdAt"
          label="Posée le"
          sx={{ ...WIDE_COLUMN_STYLE, whiteSpace: 'nowrap' }}
          render={({ createdAt }) => formatDateTime(createdAt)}
        />
        {children}
      </DataTable>
    </>
  );
}

/** The list of the editor and of the scholar, with one tab per status. */
export function QuestionQueue(props: QuestionQueueProps): ReactElement {
  const [{ status, emptyMessage }] = props.tabs;
  return (
    <ResourceList
      emptyMessage={emptyMessage}
      empty={false}
      filters={filters}
      filterDefaultValues={{ status }}
      sort={getSort(status)}
      queryOptions={{ refetchInterval: REFRESH_INTERVAL_MS }}
    >
      <QueueContent {...props} />
    </ResourceList>
  );
}
