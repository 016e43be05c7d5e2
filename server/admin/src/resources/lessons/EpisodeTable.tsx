import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { ChildTable } from '../../components/ChildTable';
import { formatNumber } from '../../components/formatQuantity';
import { NotificationChip } from '../../components/NotificationChip';
import { PositionField } from '../../components/PositionField';
import { PublicationChip } from '../../components/PublicationChip';
import {
  FailureText,
  RecordingStatus,
} from '../../components/recordings/RecordingStatus';
import { WIDE_COLUMN_STYLE } from '../../components/ResourceList';
import { StatusChip } from '../../components/StatusChip';
import type { LessonRecord } from './labels';

const Column = DataTable.Col<LessonRecord>;

const POLL_INTERVAL_MS = 2000;

function isWaitingForFile({
  mediaId,
  playingMediaId,
  upload,
}: LessonRecord): boolean {
  return (
    mediaId !== playingMediaId && upload !== null && upload.status !== 'failed'
  );
}

function renderFile({
  mediaId,
  playingMediaId,
  upload,
}: LessonRecord): ReactElement {
  return (
    <>
      {upload ? (
        <RecordingStatus recording={upload} />
      ) : (
        <FailureText message="Envoyez de nouveau le fichier." />
      )}
      {playingMediaId && playingMediaId !== mediaId && (
        <Typography variant="caption" color="textSecondary">
          L’ancien fichier reste en ligne.
        </Typography>
      )}
    </>
  );
}

function renderStatus(lesson: LessonRecord): ReactElement {
  if (lesson.status === 'draft' || lesson.playingMediaId)
    return <PublicationChip status={lesson.status} />;
  return isWaitingForFile(lesson) ? (
    <StatusChip label="Bientôt publié" tone="pending" />
  ) : (
    <StatusChip label="Sans fichier" tone="negative" />
  );
}

/** The episodes of the series in the record context. */
export function EpisodeTable(): ReactElement {
  return (
    <ChildTable
      reference="lessons"
      target="seriesId"
      sortField="position"
      perPage={50}
      queryOptions={{
        refetchInterval: ({ state }) =>
          (state.data?.data as LessonRecord[] | undefined)?.some(
            isWaitingForFile,
          )
            ? POLL_INTERVAL_MS
            : false,
      }}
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
      <Column label="Fichier" render={renderFile} />
      <Column label="État" render={renderStatus} />
      <Column
        label="Ouvertures"
        align="right"
        sx={WIDE_COLUMN_STYLE}
        render={({ openingCount }) => formatNumber(openingCount)}
      />
      <Column label="Notification" field={NotificationChip} />
    </ChildTable>
  );
}
