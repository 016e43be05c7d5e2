import QuestionsIcon from '@mui/icons-material/QuestionAnswerOutlined';
import { ResourceEdit } from '../../components/ResourceEdit';
import type { AdminResource } from '../resource';
import { AnswerPage } from './AnswerPage';
import { EditorQueue } from './EditorQueue';
import { ReviewForm } from './ReviewForm';
import { ScholarQueue } from './ScholarQueue';

export const questionsResource: AdminResource = {
  name: 'questions',
  label: 'Questions',
  section: 'work',
  roles: ['editor'],
  icon: QuestionsIcon,
  list: EditorQueue,
  edit: (
    <ResourceEdit title="Traiter la question">
      <ReviewForm />
    </ResourceEdit>
  ),
};

export const assignedQuestionsResource: AdminResource = {
  name: 'assigned-questions',
  label: 'Questions confiées',
  section: 'work',
  roles: ['scholar'],
  icon: QuestionsIcon,
  list: ScholarQueue,
  edit: AnswerPage,
};
