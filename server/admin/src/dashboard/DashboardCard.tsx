import { Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** The `sx` of a row of a `DashboardCard`. */
export const ROW_STYLE = {
  minHeight: 45,
  px: 0,
  py: 0.75,
  gap: 1.5,
  borderTop: 1,
  borderColor: 'divider',
  fontSize: 14,
};

interface DashboardCardProps {
  title: string;
  caption: ReactNode;
  children: ReactNode;
}

export function DashboardCard({
  title,
  caption,
  children,
}: DashboardCardProps): ReactElement {
  return (
    <Card component="section" aria-label={title} sx={{ px: 2, pb: 0.5 }}>
      <Stack
        direction="row"
        sx={{
          py: 1.25,
          gap: 1,
          alignItems: 'center',
          justifyContent: 'space-between',
        }}
      >
        <Typography variant="h6" component="h2">
          {title}
        </Typography>
        <Typography
          component="div"
          color="textSecondary"
          sx={{ fontSize: 13, whiteSpace: 'nowrap' }}
        >
          {caption}
        </Typography>
      </Stack>
      {children}
    </Card>
  );
}
