import VocabularyIcon from '@mui/icons-material/StyleOutlined';
import { DataTable } from 'react-admin';
import { ArabicField } from '../../components/ArabicField';
import { AudioField, AudioInput } from '../../components/attachedAudio';
import { InputRow } from '../../components/InputRow';
import { PositionField } from '../../components/PositionField';
import { ArabicInput, RequiredInput } from '../../components/textInputs';
import { createGroupResources } from '../createGroupResources';

export const vocabularyResources = createGroupResources({
  icon: VocabularyIcon,
  group: {
    name: 'vocabulary-lists',
    label: 'Vocabulaire',
    createTitle: 'Nouvelle liste',
    editTitle: 'Modifier la liste',
    emptyMessage: 'Aucune liste pour le moment.',
    columns: (
      <DataTable.Col
        source="titleAr"
        label="Couverture"
        field={ArabicField}
        disableSort
      />
    ),
    inputs: (
      <>
        <RequiredInput source="title" label="Titre" />
        <ArabicInput source="titleAr" label="Mot arabe de la couverture" />
      </>
    ),
  },
  item: {
    name: 'vocabulary-words',
    label: 'Mots',
    createTitle: 'Nouveau mot',
    editTitle: 'Modifier le mot',
    emptyMessage:
      'Cette liste paraîtra dans l’application avec son premier mot.',
    groupSource: 'listId',
    groupLabel: 'Liste',
    sortField: 'position',
    columns: (
      <>
        <DataTable.Col label="Ordre" sx={{ width: 140 }}>
          <PositionField titleSource="meaningFr" />
        </DataTable.Col>
        <DataTable.Col source="meaningFr" label="Sens" disableSort />
        <DataTable.Col
          source="transliteration"
          label="Translittération"
          disableSort
        />
        <DataTable.Col
          source="textAr"
          label="Arabe"
          field={ArabicField}
          disableSort
        />
        <DataTable.Col label="Audio" field={AudioField} />
      </>
    ),
    inputs: (
      <>
        <ArabicInput source="textAr" label="Mot arabe" />
        <InputRow>
          <RequiredInput source="transliteration" label="Translittération" />
          <RequiredInput source="meaningFr" label="Sens" />
        </InputRow>
        <AudioInput />
      </>
    ),
  },
});
