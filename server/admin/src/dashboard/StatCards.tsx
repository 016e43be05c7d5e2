import { Box, Card, CardActionArea, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { countDaysSince } from '../components/formatDateTime';
import { formatCount, formatNumber } from '../components/formatQuantity';
import { getListPath } from '../resources/getListPath';
import { colors } from '../theme';
import type { WaitingWork } from './useWaitingWork';

const TONES = {
  neutral: {
    background: colors.surface,
    border: colors.border,
    count: colors.primary,
  },
  waiting: {
    background: colors.goldTint,
    border: colors.goldBorder,
    count: colors.goldText,
  },
  failed: {
    background: colors.errorTint,
    border: colors.errorBorder,
    count: colors.error,
  },
};

interface Stat {
  count: number;
  label: string;
  detail: string;
  tone: keyof typeof TONES;
  path?: string;
}

function describeOldest(oldestAt: string | null): string {
  if (!oldestAt) return 'Vous êtes à jour';
  const dayCount = countDaysSince(oldestAt);
  return dayCount > 0
    ? `La plus ancienne\u00a0: ${formatCount(dayCount, 'jour')}`
    : 'Depuis moins d’un jour';
}

function describeUnseen({
  unseenCount,
  unseenFuneralCount,
}: WaitingWork['requests']): string {
  if (unseenFuneralCount > 0)
    return `Dont ${unseenFuneralCount} pour les pompes funèbres`;
  return unseenCount > 0
    ? 'Aucune pour les pompes funèbres'
    : 'Vous êtes à jour';
}

function describeAssigned({
  overdueCount,
  blockedCount,
}: WaitingWork['questions']): string {
  const delays = [
    overdueCount > 0 && `${overdueCount} depuis plus de 7\u00a0jours`,
    blockedCount > 0 && `${blockedCount} chez un compte inactif`,
  ].filter(Boolean);
  return delays.length > 0
    ? `Dont ${delays.join(' et ')}`
    : 'Aucune depuis plus de 7\u00a0jours';
}

function listStats(
  { questions, requests }: WaitingWork,
  activeDeviceCount: number,
): Stat[] {
  const undeliveredStat: Stat = {
    count: requests.undeliveredCount,
    label: 'Demandes non transmises',
    detail: 'L’e-mail au partenaire a échoué',
    tone: 'failed',
    path: getListPath('partner-requests', { isUndelivered: 'true' }),
  };
  return [
    ...(undeliveredStat.count > 0 ? [undeliveredStat] : []),
    {
      count: questions.pendingCount,
      label: 'Questions à confier',
      detail: describeOldest(questions.oldestPendingAt),
      tone: questions.pendingCount > 0 ? 'waiting' : 'neutral',
      path: getListPath('questions', { status: 'pending' }),
    },
    {
      count: requests.unseenCount,
      label: 'Demandes non vues',
      detail: describeUnseen(requests),
      tone: requests.unseenCount > 0 ? 'waiting' : 'neutral',
      path: getListPath('partner-requests', { status: 'sent' }),
    },
    {
      count: questions.assignedCount,
      label: 'Chez les savants',
      detail: describeAssigned(questions),
      tone:
        questions.overdueCount + questions.blockedCount > 0
          ? 'waiting'
          : 'neutral',
      path: getListPath('questions', { status: 'assigned' }),
    },
    {
      count: activeDeviceCount,
      label: 'Téléphones actifs',
      detail: 'Ces 30 derniers jours',
      tone: 'neutral',
    },
  ];
}

function StatCard({ count, label, detail, tone, path }: Stat): ReactElement {
  const content = (
    <Box sx={{ p: 2, height: '100%' }}>
      <Typography
        sx={{
          fontSize: 30,
          lineHeight: '40px',
          fontWeight: 600,
          color: TONES[tone].count,
        }}
      >
        {formatNumber(count)}
      </Typography>
      <Typography sx={{ fontSize: 15, fontWeight: 600 }}>{label}</Typography>
      <Typography color="textSecondary" sx={{ fontSize: 13 }}>
        {detail}
      </Typography>
    </Box>
  );
  return (
    <Card
      sx={{
        flex: { xs: '1 1 40%', md: '1 1 170px' },
        bgcolor: TONES[tone].background,
        borderColor: TONES[tone].border,
      }}
    >
      {path ? (
        <CardActionArea component={Link} to={path} sx={{ height: '100%' }}>
          {content}
        </CardActionArea>
      ) : (
        content
      )}
    </Card>
  );
}

export function StatCards({
  work,
  activeDeviceCount,
}: {
  work: WaitingWork;
  activeDeviceCount: number;
}): ReactElement {
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1.75 }}>
      {listStats(work, activeDeviceCount).map((stat) => (
        <StatCard key={stat.label} {...stat} />
      ))}
    </Box>
  );
}
