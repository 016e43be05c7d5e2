import NewsIcon from '@mui/icons-material/NewspaperOutlined';
import { ResourceCreate } from '../../components/ResourceCreate';
import { ResourceEdit } from '../../components/ResourceEdit';
import type { AdminResource } from '../resource';
import { NewsForm } from './NewsForm';
import { NewsList } from './NewsList';

export const newsResource: AdminResource = {
  name: 'news',
  label: 'Actualités',
  section: 'publications',
  roles: ['editor'],
  icon: NewsIcon,
  list: NewsList,
  create: (
    <ResourceCreate title="Nouvelle actualité">
      <NewsForm />
    </ResourceCreate>
  ),
  edit: (
    <ResourceEdit title="Modifier l’actualité">
      <NewsForm />
    </ResourceEdit>
  ),
};
