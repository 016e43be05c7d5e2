import { Box } from '@mui/material';
import type { ReactElement } from 'react';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Box
      component="img"
      src={`${import.meta.env.BASE_URL}icon.svg`}
      alt=""
      sx={{ width: size, height: size, borderRadius: '24%' }}
    />
  );
}
