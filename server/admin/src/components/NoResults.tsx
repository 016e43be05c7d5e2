import { Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useListContext } from 'react-admin';
import { Logo } from '../layout/Logo';

interface NoResultsProps {
  /** The filter that selects a tab. It is never cleared. */
  tabFilter: string;
  /** Shown when no other filter is set. */
  emptyMessage: string | undefined;
}

/** The empty table of a list that shows one tab of its rows at a time. */
export function NoResults({
  tabFilter,
  emptyMessage,
}: NoResultsProps): ReactElement {
  const { filterValues, setFilters } = useListContext();
  const isFiltered = Object.keys(filterValues).some((key) => key !== tabFilter);
  return (
    <Stack spacing={2} sx={{ px: 2, py: 8, alignItems: 'center' }}>
      <Logo size={56} />
      <Typography variant="h6" component="p" align="center">
        {isFiltered ? 'Aucun résultat.' : emptyMessage}
      </Typography>
      {isFiltered && (
        <Button
          onClick={() => setFilters({ [tabFilter]: filterValues[tabFilter] })}
        >
          Effacer les filtres
        </Button>
      )}
    </Stack>
  );
}
