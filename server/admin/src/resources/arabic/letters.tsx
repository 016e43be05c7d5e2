import AlphabetIcon from '@mui/icons-material/TranslateOutlined';
import { DataTable } from 'react-admin';
import { ArabicField } from '../../components/ArabicField';
import { AudioField, AudioInput } from '../../components/attachedAudio';
import { InputRow } from '../../components/InputRow';
import { ResourceEdit } from '../../components/ResourceEdit';
import { ResourceForm } from '../../components/ResourceForm';
import { ResourceList } from '../../components/ResourceList';
import { ArabicInput, RequiredInput } from '../../components/textInputs';
import type { AdminResource } from '../resource';

export const arabicLettersResource: AdminResource = {
  name: 'arabic-letters',
  label: 'Alphabet',
  section: 'religion',
  roles: ['editor'],
  icon: AlphabetIcon,
  list: (
    <ResourceList
      emptyMessage="L’alphabet n’est pas encore chargé sur ce serveur."
      sort={{ field: 'position', order: 'ASC' }}
      perPage={50}
    >
      <DataTable bulkActionButtons={false}>
        <DataTable.Col source="position" label="Rang" />
        <DataTable.Col source="textAr" label="Lettre" field={ArabicField} />
        <DataTable.Col source="name" label="Nom" />
        <DataTable.Col
          source="pronunciation"
          label="Prononciation"
          disableSort
        />
        <DataTable.Col source="audioId" label="Audio" field={AudioField} />
      </DataTable>
    </ResourceList>
  ),
  edit: (
    <ResourceEdit title="Modifier la lettre">
      <ResourceForm deleteButton={false}>
        <InputRow>
          <RequiredInput source="name" label="Nom" />
          <RequiredInput
            source="transliteration"
            label="Translittération du son"
          />
        </InputRow>
        <ArabicInput source="nameAr" label="Nom en arabe" />
        <RequiredInput source="pronunciation" label="Prononciation" multiline />
        <ArabicInput source="exampleAr" label="Mot d’exemple" />
        <InputRow>
          <RequiredInput
            source="exampleTransliteration"
            label="Translittération de l’exemple"
          />
          <RequiredInput source="exampleFr" label="Sens de l’exemple" />
        </InputRow>
        <AudioInput />
      </ResourceForm>
    </ResourceEdit>
  ),
};
