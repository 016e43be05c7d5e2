import { Card, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, Pagination, ReferenceManyField } from 'react-admin';
import {
  formatDuration,
  formatFileSize,
} from '../../components/formatQuantity';
import { PositionField } from '../../components/PositionField';
import { MEDIA_TYPE_LABELS } from '../../components/RecordingPreview';
import { StatusChip } from '../../components/StatusChip';
import { LESSON_STATUS_LABELS, type LessonRecord } from './labels';

const Column = DataTable.Col<LessonRecord>;

function renderNotification(lesson: LessonRecord): ReactElement | null {
  if (lesson.notifiedAt) return <StatusChip label="Envoyée" tone="positive" />;
  return lesson.shouldNotify ? (
    <StatusChip label="À la publication" tone="pending" />
  ) : null;
}

/** The episodes of the series in the record context. */
export function EpisodeTable(): ReactElement {
  return (
    <Card sx={{ overflowX: 'auto' }}>
      <ReferenceManyField
        reference="lessons"
        target="seriesId"
        sort={{ field: 'position', order: 'ASC' }}
        perPage={25}
        pagination={<Pagination />}
        empty={
          <Typography color="textSecondary" align="center" sx={{ p: 6 }}>
            Cette série n’a pas encore d’épisode. Ajoutez le premier.
          </Typography>
        }
      >
        <DataTable bulkActionButtons={false} rowClick="edit">
          <Column label="Ordre" sx={{ width: 140 }}>
            <PositionField />
          </Column>
          <Column
            label="Titre"
            cellSx={() => ({ fontWeight: 500, overflowWrap: 'anywhere' })}
            render={({ title }) => title}
          />
          <Column
            label="Fichier"
            render={({ mediaType, sizeBytes }) =>
              `${MEDIA_TYPE_LABELS[mediaType]} · ${formatFileSize(sizeBytes)}`
            }
          />
          <Column
            label="Durée"
            render={({ durationSec }) => formatDuration(durationSec)}
          />
          <Column
            label="État"
            render={({ status }) => (
              <StatusChip
                label={LESSON_STATUS_LABELS[status]}
                tone={status === 'published' ? 'positive' : 'neutral'}
              />
            )}
          />
          <Column label="Notification" render={renderNotification} />
        </DataTable>
      </ReferenceManyField>
    </Card>
  );
}
