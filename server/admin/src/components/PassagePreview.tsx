import { Alert, Box, Typography } from '@mui/material';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api, readData } from '../api/client';
import { ARABIC_STYLE, colors } from '../theme';

export function usePassage(
  reference: string,
): UseQueryResult<{ textAr: string; textFr: string; source: string }> {
  return useQuery({
    queryKey: ['guide-passage', reference],
    queryFn: () =>
      readData(
        api.GET('/staff/guide-passage', { params: { query: { reference } } }),
      ),
    enabled: reference !== '',
    staleTime: Infinity,
    retry: false,
  });
}

export function PassagePreview({
  reference,
}: {
  reference: string;
}): ReactElement | null {
  const { data: passage, error } = usePassage(reference);
  if (error) {
    return (
      <Alert severity="info" role="status" sx={{ mb: 2 }}>
        {error.message}
      </Alert>
    );
  }
  if (!passage) return null;
  return (
    <Box
      sx={{
        width: '100%',
        mb: 2,
        p: 2,
        borderRadius: 1,
        bgcolor: colors.goldTint,
        textAlign: 'center',
      }}
    >
      <Typography lang="ar" dir="rtl" sx={ARABIC_STYLE}>
        {passage.textAr}
      </Typography>
      <Typography>{passage.textFr}</Typography>
    </Box>
  );
}
