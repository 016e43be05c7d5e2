import { Divider } from '@mui/material';
import type { ReactElement } from 'react';
import {
  RadioButtonGroupInput,
  ReferenceInput,
  required,
  SelectInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { createChoices } from '../../components/choices';
import { MarkdownInput } from '../../components/MarkdownInput';
import { NotificationInput } from '../../components/NotificationInput';
import { PUBLICATION_LABELS } from '../../components/PublicationChip';
import { RecordingInput } from '../../components/RecordingInput';
import { ResourceForm } from '../../components/ResourceForm';
import { getSeriesPagePath, type LessonRecord } from './labels';

export function EpisodeForm(): ReactElement {
  const lesson = useRecordContext<LessonRecord>();
  return (
    <ResourceForm
      defaultValues={{ status: 'draft' }}
      deleteButton={{
        confirmTitle: 'Supprimer cet épisode\u00a0?',
        confirmContent: 'Son fichier sera supprimé définitivement.',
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
      />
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
