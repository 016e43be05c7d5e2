import AddIcon from '@mui/icons-material/Add';
import { Box, ListItemButton, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useGetList } from 'react-admin';
import { Link } from 'react-router';
import { formatNumber } from '../components/formatQuantity';
import { colors } from '../theme';
import { DashboardCard, ROW_STYLE } from './DashboardCard';

const PAGINATION = { page: 1, perPage: 5 };

interface OpenedItem {
  id: string;
  title: string;
  openingCount: number;
}

function OpeningRows({
  resource,
  items,
}: {
  resource: string;
  items: OpenedItem[];
}): ReactElement[] {
  const maxCount = Math.max(
    1,
    ...items.map(({ openingCount }) => openingCount),
  );
  return items.map(({ id, title, openingCount }) => (
    <ListItemButton
      key={id}
      component={Link}
      to={`/${resource}/${id}`}
      sx={ROW_STYLE}
    >
      <Typography variant="inherit" noWrap sx={{ flex: 1 }}>
        {title}
      </Typography>
      <Box
        sx={{
          width: { xs: 40, sm: 120 },
          height: 6,
          borderRadius: 3,
          bgcolor: colors.border,
        }}
      >
        <Box
          sx={{
            width: `${(100 * openingCount) / maxCount}%`,
            height: '100%',
            borderRadius: 3,
            bgcolor: 'primary.main',
          }}
        />
      </Box>
      <Box sx={{ width: 48, textAlign: 'right', fontWeight: 600 }}>
        {formatNumber(openingCount)}
      </Box>
    </ListItemButton>
  ));
}

export function LatestNews(): ReactElement {
  const { data: items = [] } = useGetList<OpenedItem>('news', {
    filter: { status: 'published' },
    sort: { field: 'publishedAt', order: 'DESC' },
    pagination: PAGINATION,
  });
  return (
    <DashboardCard
      title="Dernières actualités"
      caption={items.length > 0 && 'Ouvertures'}
    >
      <OpeningRows resource="news" items={items} />
      <ListItemButton
        component={Link}
        to="/news/create"
        sx={{ ...ROW_STYLE, color: 'primary.main', fontWeight: 500 }}
      >
        <AddIcon fontSize="small" />
        Nouvelle actualité
      </ListItemButton>
    </DashboardCard>
  );
}

/** Absent until an episode has been opened. */
export function TopEpisodes(): ReactElement | null {
  const { data = [] } = useGetList<OpenedItem>('lessons', {
    sort: { field: 'openingCount', order: 'DESC' },
    pagination: PAGINATION,
  });
  const items = data.filter(({ openingCount }) => openingCount > 0);
  if (items.length === 0) return null;
  return (
    <DashboardCard title="Épisodes les plus ouverts" caption="Ouvertures">
      <OpeningRows resource="lessons" items={items} />
    </DashboardCard>
  );
}
