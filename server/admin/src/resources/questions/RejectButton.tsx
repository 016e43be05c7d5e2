import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  TextField,
} from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { api } from '../../api/client';

export function RejectButton({ id }: { id: string }): ReactElement {
  const notify = useNotify();
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState('');
  const { mutate, error, isPending } = useMutation({
    mutationFn: () =>
      api.POST('/staff/questions/{id}/rejection', {
        params: { path: { id } },
        body: { reason },
      }),
    onSuccess() {
      notify('Question refusée');
      return queryClient.invalidateQueries({ queryKey: ['questions'] });
    },
  });

  return (
    <>
      <Button color="error" onClick={() => setIsOpen(true)}>
        Refuser la question
      </Button>
      <Dialog open={isOpen} onClose={() => setIsOpen(false)} fullWidth>
        <DialogTitle>Refuser cette question&nbsp;?</DialogTitle>
        <DialogContent>
          <TextField
            label="Motif"
            value={reason}
            onChange={(event) => setReason(event.target.value)}
            error={error !== null}
            helperText={
              error?.message ??
              'La personne le lira dans l’application. Le refus est définitif.'
            }
            minRows={3}
            multiline
            required
            autoFocus
          />
        </DialogContent>
        <DialogActions>
          <Button onClick={() => setIsOpen(false)}>Annuler</Button>
          <Button
            variant="contained"
            color="error"
            loading={isPending}
            onClick={() => mutate()}
          >
            Refuser
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
