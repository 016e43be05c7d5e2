import GuideIcon from '@mui/icons-material/ExploreOutlined';
import { createFormPages } from '../createFormPages';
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
  ...createFormPages({
    createTitle: 'Ajouter au guide',
    editTitle: 'Modifier le guide',
    form: <GuideForm />,
  }),
};
