import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** Puts its inputs side by side on a wide screen. */
export function InputRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        gridAutoFlow: { md: 'column' },
        gridAutoColumns: '1fr',
        alignItems: 'start',
        columnGap: 2,
        width: '100%',
      }}
    >
      {children}
    </Box>
  );
}
