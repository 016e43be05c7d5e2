import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useRecordContext, useReference } from 'react-admin';
import { countDaysSince } from '../../components/formatDateTime';
import { StatusChip } from '../../components/StatusChip';
import type { StaffUser } from '../users/labels';
import { getUnavailability, type StaffQuestion } from './labels';

const OVERDUE_DAY_COUNT = 7;

/** The scholar of the question in context, with what keeps an open question from being answered. */
export function ScholarField(): ReactElement | null {
  const question = useRecordContext<StaffQuestion>();
  const { referenceRecord: scholar } = useReference<StaffUser>({
    reference: 'users',
    id: question?.scholarId ?? '',
    options: { enabled: Boolean(question?.scholarId) },
  });
  if (!question || !scholar) return null;

  const isOpen = question.status === 'assigned';
  const unavailability = getUnavailability(scholar);
  const dayCount = question.assignedAt
    ? countDaysSince(question.assignedAt)
    : 0;
  return (
    <Stack sx={{ gap: 0.5, alignItems: 'flex-start' }}>
      {scholar.displayName}
      {isOpen && unavailability && (
        <StatusChip label={unavailability} tone="negative" />
      )}
      {isOpen && dayCount >= OVERDUE_DAY_COUNT && (
        <StatusChip label={`Depuis ${dayCount}\u00a0jours`} tone="pending" />
      )}
    </Stack>
  );
}
