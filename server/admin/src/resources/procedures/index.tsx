import ChecklistIcon from '@mui/icons-material/ChecklistOutlined';
import { createFormPages } from '../createFormPages';
import type { AdminResource } from '../resource';
import { StepForm } from './StepForm';
import { StepList } from './StepList';

export const procedureStepsResource: AdminResource = {
  name: 'procedure-steps',
  label: 'En cas de décès',
  section: 'information',
  roles: ['editor'],
  icon: ChecklistIcon,
  list: StepList,
  ...createFormPages({
    createTitle: 'Nouvelle étape',
    editTitle: 'Modifier l’étape',
    form: <StepForm />,
  }),
};
