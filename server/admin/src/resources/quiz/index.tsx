import QuizIcon from '@mui/icons-material/LightbulbOutlined';
import type { ReactElement } from 'react';
import { DataTable, required, SelectInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import type { Schemas } from '../../api/client';
import { IconInput } from '../../components/IconInput';
import { RequiredInput } from '../../components/textInputs';
import { createGroupResources } from '../createGroupResources';

type QuestionRecord = Schemas['StaffQuizQuestion'];

const OPTION_INDEXES = [0, 1, 2, 3];

function QuestionInputs(): ReactElement {
  const options = useWatch<QuestionRecord, 'options'>({ name: 'options' });
  return (
    <>
      <RequiredInput source="prompt" label="Question" multiline />
      {OPTION_INDEXES.map((index) => (
        <RequiredInput
          key={index}
          source={`options.${index}`}
          label={`Réponse ${index + 1}`}
        />
      ))}
      <SelectInput
        source="correctIndex"
        label="Bonne réponse"
        helperText="L’application mélange les réponses."
        choices={OPTION_INDEXES.map((index) => ({
          id: index,
          name: `${index + 1}. ${options?.[index] ?? ''}`,
        }))}
        translateChoice={false}
        validate={required()}
        sx={{ mb: 2 }}
      />
      <RequiredInput source="explanation" label="Explication" multiline />
    </>
  );
}

export const quizResources = createGroupResources({
  icon: QuizIcon,
  group: {
    name: 'quiz-themes',
    label: 'Quiz',
    createTitle: 'Nouveau thème',
    editTitle: 'Modifier le thème',
    emptyMessage: 'Aucun thème pour le moment.',
    columns: (
      <DataTable.Col source="description" label="Description" disableSort />
    ),
    inputs: (
      <>
        <RequiredInput
          source="title"
          label="Titre"
          helperText="Un thème paraît dans l’application à partir de 10 questions."
          sx={{ mb: 1 }}
        />
        <RequiredInput source="description" label="Description" />
        <IconInput />
      </>
    ),
  },
  item: {
    name: 'quiz-questions',
    label: 'Questions de quiz',
    createTitle: 'Nouvelle question',
    editTitle: 'Modifier la question',
    emptyMessage:
      'Ce thème paraîtra dans l’application à partir de 10 questions.',
    groupSource: 'themeId',
    groupLabel: 'Thème',
    sortField: 'prompt',
    minCount: 10,
    columns: (
      <>
        <DataTable.Col source="prompt" label="Question" />
        <DataTable.Col<QuestionRecord>
          label="Bonne réponse"
          render={({ options, correctIndex }) => options[correctIndex]}
        />
      </>
    ),
    inputs: <QuestionInputs />,
  },
});
