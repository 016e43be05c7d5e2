import NewsIcon from '@mui/icons-material/NewspaperOutlined';
import { createFormPages } from '../createFormPages';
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
  ...createFormPages({
    createTitle: 'Nouvelle actualité',
    editTitle: 'Modifier l’actualité',
    form: <NewsForm />,
  }),
};
