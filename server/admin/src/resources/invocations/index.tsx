import InvocationsIcon from '@mui/icons-material/FavoriteBorder';
import type { ReactElement } from 'react';
import {
  DataTable,
  NumberInput,
  required,
  SelectInput,
  TextInput,
} from 'react-admin';
import type { Schemas } from '../../api/client';
import { AudioField, AudioInput } from '../../components/attachedAudio';
import { IconInput } from '../../components/IconInput';
import { createChoices } from '../../components/choices';
import { InputRow } from '../../components/InputRow';
import { PositionField } from '../../components/PositionField';
import { ArabicInput, RequiredInput } from '../../components/textInputs';
import { createGroupResources } from '../createGroupResources';

const GROUP_LABELS: Record<Schemas['OccasionGroup'], string> = {
  daily: 'Chaque jour',
  worship: 'Les adorations',
  life: 'Au fil de la vie',
  hardship: 'Dans l’épreuve',
};

function InvocationInputs(): ReactElement {
  return (
    <>
      <RequiredInput source="title" label="Titre" />
      <TextInput
        source="verseReference"
        label="Versets du Coran"
        helperText={
          'Pour une invocation coranique, par exemple 2:255 ou 112:1-4. Laissez alors le texte arabe et la traduction vides.'
        }
        sx={{ mb: 2 }}
      />
      <ArabicInput
        source="textAr"
        label="Texte arabe"
        validate={[]}
        multiline
      />
      <TextInput source="textFr" label="Traduction" multiline />
      <RequiredInput
        source="transliteration"
        label="Translittération"
        multiline
      />
      <InputRow>
        <RequiredInput
          source="source"
          label="Source"
          helperText="Le recueil, et le numéro s’il est vérifié."
        />
        <NumberInput
          source="repeatCount"
          label="Nombre de répétitions"
          helperText="Un compteur s’affiche à partir de 2."
          min={1}
          validate={required()}
        />
      </InputRow>
      <TextInput source="note" label="Précision" multiline sx={{ mt: 2 }} />
      <AudioInput />
    </>
  );
}

export const invocationResources = createGroupResources({
  icon: InvocationsIcon,
  group: {
    name: 'occasions',
    label: 'Invocations',
    createTitle: 'Nouvelle occasion',
    editTitle: 'Modifier l’occasion',
    emptyMessage: 'Aucune occasion pour le moment.',
    columns: (
      <DataTable.Col<Schemas['StaffOccasion']>
        label="Rubrique"
        render={({ group }) => GROUP_LABELS[group]}
      />
    ),
    inputs: (
      <>
        <RequiredInput source="title" label="Titre" />
        <InputRow>
          <SelectInput
            source="group"
            label="Rubrique"
            choices={createChoices(GROUP_LABELS)}
            validate={required()}
          />
          <IconInput />
        </InputRow>
      </>
    ),
  },
  item: {
    name: 'invocations',
    label: 'Invocations',
    createTitle: 'Nouvelle invocation',
    editTitle: 'Modifier l’invocation',
    emptyMessage:
      'Cette occasion paraîtra dans l’application avec sa première invocation.',
    groupSource: 'occasionId',
    groupLabel: 'Occasion',
    sortField: 'position',
    defaultValues: { repeatCount: 1 },
    columns: (
      <>
        <DataTable.Col
          label="Ordre"
          field={PositionField}
          sx={{ width: 140 }}
        />
        <DataTable.Col source="title" label="Titre" disableSort />
        <DataTable.Col source="source" label="Source" disableSort />
        <DataTable.Col source="repeatCount" label="Répétitions" disableSort />
        <DataTable.Col label="Audio" field={AudioField} />
      </>
    ),
    inputs: <InvocationInputs />,
  },
});
