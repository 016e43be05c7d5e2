import { Alert, Button, Divider } from '@mui/material';
import type { ReactElement } from 'react';
import {
  RadioButtonGroupInput,
  ReferenceInput,
  required,
  SelectInput,
  TextInput,
  useRecordContext,
  useReference,
} from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { createChoices } from '../../components/choices';
import { MarkdownInput } from '../../components/MarkdownInput';
import { NotificationInput } from '../../components/NotificationInput';
import { PUBLICATION_LABELS } from '../../components/PublicationChip';
import { RecordingInput } from '../../components/RecordingInput';
import { ResourceForm } from '../../components/ResourceForm';
import {
  getSeriesPagePath,
  type LessonRecord,
  type SeriesRecord,
} from './labels';

function KeepFileAlert(): ReactElement | null {
  const lesson = useRecordContext<LessonRecord>();
  const { setValue } = useFormContext();
  const mediaId = useWatch<LessonRecord, 'mediaId'>({ name: 'mediaId' });
  const playingMediaId = lesson?.playingMediaId;
  if (
    !playingMediaId ||
    mediaId === playingMediaId ||
    mediaId !== lesson.mediaId
  )
    return null;
  return (
    <Alert
      severity="info"
      sx={{ mb: 2, width: '100%' }}
      action={
        <Button
          onClick={() =>
            setValue('mediaId', playingMediaId, { shouldDirty: true })
          }
        >
          Le garder
        </Button>
      }
    >
      L’ancien fichier reste en ligne tant que celui-ci n’est pas converti.
    </Alert>
  );
}

export function EpisodeForm(): ReactElement {
  const lesson = useRecordContext<LessonRecord>();
  const { referenceRecord: series } = useReference<SeriesRecord>({
    reference: 'lesson-series',
    id: lesson?.seriesId ?? '',
    options: { enabled: Boolean(lesson) },
  });
  const isOnlyEpisode =
    lesson?.status === 'published' &&
    lesson.playingMediaId &&
    series?.episodeCount === 1;
  return (
    <ResourceForm
      defaultValues={{ status: 'draft' }}
      deleteButton={{
        confirmTitle: 'Supprimer cet épisode\u00a0?',
        confirmContent: `Son fichier sera supprimé définitivement.${isOnlyEpisode ? ' Sans épisode publié, la série ne paraîtra plus dans l’application.' : ''}`,
        redirect: getSeriesPagePath(lesson?.seriesId),
      }}
    >
      <ReferenceInput
        source="seriesId"
        reference="lesson-series"
        sort={{ field: 'position', order: 'ASC' }}
        perPage={1000}
      >
        <SelectInput label="Série" optionText="title" validate={required()} />
      </ReferenceInput>
      <TextInput source="title" label="Titre" validate={required()} />
      <RecordingInput
        source="mediaId"
        label="Fichier audio ou vidéo"
        isRequired
        canSaveWhileConverting
      />
      <KeepFileAlert />
      <MarkdownInput source="notes" label="Notes" height={240} />
      <Divider flexItem sx={{ mb: 2 }} />
      <RadioButtonGroupInput
        source="status"
        label="État"
        choices={createChoices(PUBLICATION_LABELS)}
        helperText="Un épisode publié paraît dans l’application si sa série est publiée."
      />
      <NotificationInput />
    </ResourceForm>
  );
}
