import { Alert, Box, Button, Skeleton, Stack } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Title, usePermissions, useRefresh } from 'react-admin';
import { Navigate } from 'react-router';
import { api, readData } from '../api/client';
import { DueAnnouncement } from '../resources/calendar/DueAnnouncement';
import { LaunchChecklist } from './LaunchChecklist';
import { LatestNews, TopEpisodes } from './OpeningCards';
import { StatCards } from './StatCards';
import { useWaitingWork } from './useWaitingWork';
import { WorkMailSwitch } from './WorkMailSwitch';

const GAP = 1.75;

function DashboardContent(): ReactElement {
  const refresh = useRefresh();
  const work = useWaitingWork();
  const overview = useQuery({
    queryKey: ['dashboard', 'overview'],
    queryFn: () => readData(api.GET('/staff/dashboard')),
  });
  const error = work.error ?? overview.error;
  const errorAlert = error && (
    <Alert
      severity="error"
      action={<Button onClick={refresh}>Réessayer</Button>}
    >
      {error.message}
    </Alert>
  );
  if (!work.data || !overview.data) {
    return (
      errorAlert ?? (
        <>
          <Skeleton variant="rounded" height={112} />
          <Skeleton variant="rounded" height={320} />
        </>
      )
    );
  }

  const { activeDeviceCount, checklist, receivesWorkMail } = overview.data;
  return (
    <>
      {errorAlert}
      <StatCards work={work.data} activeDeviceCount={activeDeviceCount} />
      <Box
        sx={{
          display: 'grid',
          gap: GAP,
          gridTemplateColumns: {
            xs: 'minmax(0, 1fr)',
            lg: 'minmax(0, 3fr) minmax(0, 2fr)',
          },
          alignItems: 'start',
          '& > :last-of-type:nth-of-type(odd)': { gridColumn: '1 / -1' },
        }}
      >
        <LatestNews />
        <LaunchChecklist checklist={checklist} />
        <TopEpisodes />
      </Box>
      <WorkMailSwitch isOn={receivesWorkMail} />
    </>
  );
}

/** The first page: an editor's waiting work, or a scholar's questions. */
export function DashboardPage(): ReactElement | null {
  const { permissions: role } = usePermissions();
  if (role === 'scholar') return <Navigate to="/assigned-questions" replace />;
  if (role !== 'editor') return null;
  return (
    <Stack sx={{ mt: 1, gap: GAP, maxWidth: 1280 }}>
      <Title title="Tableau de bord" />
      <DueAnnouncement />
      <DashboardContent />
    </Stack>
  );
}
