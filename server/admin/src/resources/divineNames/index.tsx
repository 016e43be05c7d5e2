import NamesIcon from '@mui/icons-material/AutoAwesomeOutlined';
import { DataTable, SearchInput } from 'react-admin';
import { ArabicField } from '../../components/ArabicField';
import { AudioField, AudioInput } from '../../components/attachedAudio';
import { InputRow } from '../../components/InputRow';
import { ResourceEdit } from '../../components/ResourceEdit';
import { ResourceForm } from '../../components/ResourceForm';
import { ResourceList } from '../../components/ResourceList';
import { ArabicInput, RequiredInput } from '../../components/textInputs';
import type { AdminResource } from '../resource';

export const divineNamesResource: AdminResource = {
  name: 'divine-names',
  label: 'Noms d’Allah',
  section: 'religion',
  roles: ['editor'],
  icon: NamesIcon,
  list: (
    <ResourceList
      emptyMessage="Les noms ne sont pas encore chargés sur ce serveur."
      filters={[<SearchInput source="q" alwaysOn />]}
      sort={{ field: 'number', order: 'ASC' }}
    >
      <DataTable bulkActionButtons={false}>
        <DataTable.Col source="number" label="Numéro" />
        <DataTable.Col source="textAr" label="Arabe" field={ArabicField} />
        <DataTable.Col source="transliteration" label="Nom" />
        <DataTable.Col source="meaningFr" label="Sens" />
        <DataTable.Col source="audioId" label="Audio" field={AudioField} />
      </DataTable>
    </ResourceList>
  ),
  edit: (
    <ResourceEdit title="Modifier le nom">
      <ResourceForm deleteButton={false}>
        <ArabicInput source="textAr" label="Nom en arabe" />
        <InputRow>
          <RequiredInput source="transliteration" label="Translittération" />
          <RequiredInput source="meaningFr" label="Sens" />
        </InputRow>
        <RequiredInput source="explanation" label="Explication" multiline />
        <AudioInput />
      </ResourceForm>
    </ResourceEdit>
  ),
};
