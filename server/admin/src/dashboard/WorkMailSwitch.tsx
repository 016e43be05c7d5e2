import { FormControlLabel, Switch, Typography } from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { api } from '../api/client';

export function WorkMailSwitch({ isOn }: { isOn: boolean }): ReactElement {
  const notify = useNotify();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (receivesWorkMail: boolean) =>
      api.PUT('/staff/dashboard/work-mail', { body: { receivesWorkMail } }),
    onError: (error) => notify(error.message, { type: 'error' }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['dashboard'] }),
  });
  return (
    <FormControlLabel
      sx={{ m: 0, gap: 0.5, alignSelf: 'flex-start' }}
      control={
        <Switch
          checked={isPending ? variables : isOn}
          disabled={isPending}
          onChange={(_event, isChecked) => mutate(isChecked)}
        />
      }
      label={
        <Typography variant="body2" color="textSecondary">
          Me prévenir par e-mail des nouvelles questions et demandes
        </Typography>
      }
    />
  );
}
