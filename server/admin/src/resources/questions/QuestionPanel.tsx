import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { formatDateTime } from '../../components/formatDateTime';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import { colors } from '../../theme';
import { getConsentChip, TOPIC_LABELS, type StaffQuestion } from './labels';

interface QuestionPanelProps {
  question: Pick<StaffQuestion, 'topic' | 'status' | 'isPublic' | 'createdAt'>;
  text: string;
  statusChip?: StatusChipProps;
}

export function QuestionPanel({
  question,
  text,
  statusChip,
}: QuestionPanelProps): ReactElement {
  return (
    <Box
      component="section"
      aria-label="Question posée"
      sx={{
        width: '100%',
        mb: 3,
        p: { xs: 2, sm: 3 },
        borderRadius: '16px',
        bgcolor: colors.background,
        borderLeft: `4px solid ${colors.gold}`,
      }}
    >
      <Stack
        direction="row"
        sx={{ mb: 1.5, gap: 1, flexWrap: 'wrap', alignItems: 'center' }}
      >
        <Typography
          variant="body2"
          sx={{ flex: '1 1 200px', color: 'text.secondary' }}
        >
          {TOPIC_LABELS[question.topic]} · posée le{' '}
          {formatDateTime(question.createdAt)}
        </Typography>
        {statusChip && <StatusChip {...statusChip} />}
        <StatusChip {...getConsentChip(question)} />
      </Stack>
      <Typography
        dir="auto"
        sx={{ fontSize: 18, whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
      >
        {text}
      </Typography>
    </Box>
  );
}
