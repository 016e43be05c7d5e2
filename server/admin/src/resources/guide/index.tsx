import GuideIcon from '@mui/icons-material/ExploreOutlined';
import { ResourceCreate } from '../../components/ResourceCreate';
import { ResourceEdit } from '../../components/ResourceEdit';
import type { AdminResource } from '../resource';
import { GuideForm } from './GuideForm';
import { GuideList } from './GuideList';

export const guideResource: AdminResource = {
  name: 'guide-items',
  label: 'Guide',
  section: 'religion',
  roles: ['editor'],
  icon: GuideIcon,
  list: GuideList,
  create: (
    <ResourceCreate title="Ajouter au guide">
      <GuideForm />
    </ResourceCreate>
  ),
  edit: (
    <ResourceEdit title="Modifier le guide">
      <GuideForm />
    </ResourceEdit>
  ),
};
