import ChecklistIcon from '@mui/icons-material/ChecklistOutlined';
import { ResourceCreate } from '../../components/ResourceCreate';
import { ResourceEdit } from '../../components/ResourceEdit';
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
  create: (
    <ResourceCreate title="Nouvelle étape">
      <StepForm />
    </ResourceCreate>
  ),
  edit: (
    <ResourceEdit title="Modifier l’étape">
      <StepForm />
    </ResourceEdit>
  ),
};
