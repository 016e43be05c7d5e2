import { Alert, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  Button,
  CreateButton,
  List,
  Pagination,
  TopToolbar,
  useListContext,
  type ListProps,
} from 'react-admin';
import { Logo } from '../layout/Logo';

/** The `sx` of a column that a phone has no room for. */
export const WIDE_COLUMN_STYLE = { display: { xs: 'none', md: 'table-cell' } };

interface ResourceListProps extends ListProps {
  /** The label of the create button. Without it, there is no button. */
  createLabel?: string;
  emptyMessage: string;
}

function ListError(): ReactElement {
  const { error, refetch } = useListContext();
  return (
    <Alert
      severity="error"
      action={<Button label="Réessayer" onClick={() => refetch()} />}
    >
      {error?.message}
    </Alert>
  );
}

function ListPagination(): ReactElement | null {
  return useListContext().error ? null : <Pagination />;
}

/** A list page with its empty and error states. Its filters must be `alwaysOn`. */
export function ResourceList({
  createLabel,
  emptyMessage,
  ...props
}: ResourceListProps): ReactElement {
  const createButton = createLabel && (
    <CreateButton label={createLabel} variant="contained" size="medium" />
  );
  return (
    <List
      perPage={25}
      actions={<TopToolbar sx={{ pb: 1 }}>{createButton}</TopToolbar>}
      error={<ListError />}
      pagination={<ListPagination />}
      empty={
        <Card sx={{ mt: 2, px: 2, py: 8, width: '100%' }}>
          <Stack spacing={2} sx={{ alignItems: 'center' }}>
            <Logo size={64} />
            <Typography variant="h6" component="p" align="center">
              {emptyMessage}
            </Typography>
            {createButton}
          </Stack>
        </Card>
      }
      {...props}
    />
  );
}
