import GlossaryIcon from '@mui/icons-material/SortByAlpha';
import { DataTable, SearchInput, TextInput } from 'react-admin';
import { ArabicField } from '../../components/ArabicField';
import { InputRow } from '../../components/InputRow';
import { ResourceForm } from '../../components/ResourceForm';
import { ResourceList } from '../../components/ResourceList';
import { ArabicInput, RequiredInput } from '../../components/textInputs';
import { createFormPages } from '../createFormPages';
import type { AdminResource } from '../resource';

const form = (
  <ResourceForm>
    <InputRow>
      <RequiredInput source="term" label="Terme" />
      <RequiredInput source="meaningFr" label="Sens en français" />
    </InputRow>
    <ArabicInput source="termAr" label="Forme arabe" />
    <RequiredInput source="definition" label="Définition" multiline />
    <TextInput
      source="alternateSpellings"
      label="Autres graphies"
      helperText="Séparées par des virgules. Elles servent seulement à la recherche."
    />
  </ResourceForm>
);

export const glossaryResource: AdminResource = {
  name: 'glossary-terms',
  label: 'Glossaire',
  section: 'religion',
  roles: ['editor'],
  icon: GlossaryIcon,
  list: (
    <ResourceList
      createLabel="Nouveau terme"
      emptyMessage="Aucun terme pour le moment."
      filters={[<SearchInput source="q" alwaysOn />]}
      sort={{ field: 'term', order: 'ASC' }}
    >
      <DataTable bulkActionButtons={false}>
        <DataTable.Col source="term" label="Terme" />
        <DataTable.Col source="termAr" label="Arabe" field={ArabicField} />
        <DataTable.Col source="meaningFr" label="Sens" />
        <DataTable.Col source="definition" label="Définition" disableSort />
      </DataTable>
    </ResourceList>
  ),
  ...createFormPages({
    createTitle: 'Nouveau terme',
    editTitle: 'Modifier le terme',
    form,
  }),
};
