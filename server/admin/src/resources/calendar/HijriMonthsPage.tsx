import {
  Alert,
  Box,
  Button,
  Card,
  Skeleton,
  Stack,
  Typography,
} from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Title } from 'react-admin';
import { formatDayHeading } from '../../../../src/features/calendar/formatDay';
import { formatDateTime } from '../../components/formatDateTime';
import { formatCount } from '../../components/formatQuantity';
import { FORM_PAGE_STYLE } from '../../components/ResourceForm';
import { StatusChip } from '../../components/StatusChip';
import { AnnouncementDialog } from './AnnouncementDialog';
import { DueAnnouncement } from './DueAnnouncement';
import { useHijriMonths, type HijriMonth } from './useHijriMonths';

interface MonthCardProps {
  month: HijriMonth;
  onEdit: () => void;
}

function MonthCard({ month, onEdit }: MonthCardProps): ReactElement {
  const title = `${month.name} ${month.year}`;
  return (
    <Card
      component="section"
      aria-label={title}
      sx={{ p: 2.5, display: 'flex', gap: 2, alignItems: 'center' }}
    >
      <Box sx={{ flex: 1 }}>
        <Stack
          direction="row"
          sx={{ columnGap: 1.5, alignItems: 'center', flexWrap: 'wrap' }}
        >
          <Typography variant="h6" component="h2">
            {title}
          </Typography>
          {month.isAnnounced ? (
            <StatusChip label="Annoncé" tone="positive" />
          ) : (
            <StatusChip label="Prévision" tone="neutral" />
          )}
        </Stack>
        <Typography sx={{ mt: 0.5 }}>
          {formatDayHeading(month.startDate)}
        </Typography>
        {month.notifiedAt && (
          <Typography variant="body2" color="textSecondary">
            Notification envoyée le {formatDateTime(month.notifiedAt)}
            {month.receivedCount
              ? `, reçue par ${formatCount(month.receivedCount, 'téléphone')}`
              : null}
          </Typography>
        )}
      </Box>
      <Button
        variant="outlined"
        onClick={onEdit}
        sx={{ minHeight: 44, flexShrink: 0 }}
      >
        {month.isAnnounced ? 'Corriger' : 'Annoncer'}
      </Button>
    </Card>
  );
}

export function HijriMonthsPage(): ReactElement {
  const { data: months, error, isPending, refetch } = useHijriMonths();
  const [editedMonth, setEditedMonth] = useState<HijriMonth | null>(null);
  return (
    <Stack sx={{ ...FORM_PAGE_STYLE, gap: 1.5, mt: 2 }}>
      <Title title="Début du mois" />
      <DueAnnouncement />
      <Typography variant="body2" color="textSecondary" sx={{ px: 1 }}>
        Annoncez le premier jour d’un mois dès qu’il est connu. Sans annonce,
        l’application affiche la prévision du calendrier.
      </Typography>
      {isPending && <Skeleton variant="rounded" height={320} />}
      {error && (
        <Alert
          severity="error"
          action={<Button onClick={() => void refetch()}>Réessayer</Button>}
        >
          {error.message}
        </Alert>
      )}
      {months?.map((month) => (
        <MonthCard
          key={month.month}
          month={month}
          onEdit={() => setEditedMonth(month)}
        />
      ))}
      {editedMonth && (
        <AnnouncementDialog
          month={editedMonth}
          initialDate={editedMonth.startDate}
          onClose={() => setEditedMonth(null)}
        />
      )}
    </Stack>
  );
}
