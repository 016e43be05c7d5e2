import AddIcon from '@mui/icons-material/Add';
import { ListItemButton, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useGetList } from 'react-admin';
import { Link } from 'react-router';
import type { NewsRecord } from '../resources/news/labels';
import { DashboardCard, ROW_STYLE } from './DashboardCard';

export function LatestNews(): ReactElement {
  const { data: items = [] } = useGetList<NewsRecord>('news', {
    filter: { status: 'published' },
    sort: { field: 'publishedAt', order: 'DESC' },
    pagination: { page: 1, perPage: 5 },
  });
  return (
    <DashboardCard title="Dernières actualités" caption={null}>
      {items.map(({ id, title }) => (
        <ListItemButton
          key={id}
          component={Link}
          to={`/news/${id}`}
          sx={ROW_STYLE}
        >
          <Typography variant="inherit" noWrap sx={{ flex: 1 }}>
            {title}
          </Typography>
        </ListItemButton>
      ))}
      <ListItemButton
        component={Link}
        to="/news/create"
        role="link"
        sx={{ ...ROW_STYLE, color: 'primary.main', fontWeight: 500 }}
      >
        <AddIcon fontSize="small" />
        Nouvelle actualité
      </ListItemButton>
    </DashboardCard>
  );
}
