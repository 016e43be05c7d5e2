import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { ChildTable } from '../../components/ChildTable';
import {
  formatDuration,
  formatFileSize,
  formatNumber,
} from '../../components/formatQuantity';
import { NotificationChip } from '../../components/NotificationChip';
import { PositionField } from '../../components/PositionField';
import { PublicationChip } from '../../components/PublicationChip';
import { MEDIA_TYPE_LABELS } from '../../components/RecordingPreview';
import type { LessonRecord } from './labels';

const Column = DataTable.Col<LessonRecord>;

/** The episodes of the series in the record context. */
export function EpisodeTable(): ReactElement {
  return (
    <ChildTable
      reference="lessons"
      target="seriesId"
      sortField="position"
      perPage={25}
      emptyMessage="Cette série n’a pas encore d’épisode. Ajoutez le premier."
    >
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
        render={({ status }) => <PublicationChip status={status} />}
      />
      <Column
        label="Ouvertures"
        align="right"
        render={({ openingCount }) => formatNumber(openingCount)}
      />
      <Column label="Notification" field={NotificationChip} />
    </ChildTable>
  );
}
