import { Card, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  DataTable,
  Pagination,
  ReferenceManyField,
  type ReferenceManyFieldProps,
} from 'react-admin';

interface ChildTableProps {
  /** The resource of the rows. */
  reference: string;
  /** The field of a row that holds the id of its parent. */
  target: string;
  sortField: string;
  perPage: number;
  emptyMessage: string;
  queryOptions?: ReferenceManyFieldProps['queryOptions'];
  /** The columns. */
  children: ReactNode;
}

/** Lists the rows that belong to the record in context. A click on a row edits it. */
export function ChildTable({
  sortField,
  emptyMessage,
  children,
  ...props
}: ChildTableProps): ReactElement {
  return (
    <Card sx={{ overflowX: 'auto' }}>
      <ReferenceManyField
        {...props}
        sort={{ field: sortField, order: 'ASC' }}
        pagination={<Pagination />}
        empty={
          <Typography color="textSecondary" align="center" sx={{ p: 6 }}>
            {emptyMessage}
          </Typography>
        }
      >
        <DataTable bulkActionButtons={false} rowClick="edit">
          {children}
        </DataTable>
      </ReferenceManyField>
    </Card>
  );
}
