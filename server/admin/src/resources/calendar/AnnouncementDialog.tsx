import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  FormControlLabel,
  Radio,
  RadioGroup,
  Switch,
} from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { formatDayHeading } from '../../../../src/features/calendar/formatDay';
import { api } from '../../api/client';
import { getErrorCode } from '../../api/errors';
import { HIJRI_MONTHS_KEY, type HijriMonth } from './useHijriMonths';

const WITHDRAWAL = 'withdrawal';

interface AnnouncementDialogProps {
  /** As it was when the dialog opened, so that the server can detect a colleague's change. */
  month: HijriMonth;
  initialDate: string;
  onClose: () => void;
}

export function AnnouncementDialog({
  month,
  initialDate,
  onClose,
}: AnnouncementDialogProps): ReactElement {
  const notify = useNotify();
  const queryClient = useQueryClient();
  const [choice, setChoice] = useState(initialDate);
  const [isNotifyOn, setIsNotifyOn] = useState(true);
  const startDate = choice === WITHDRAWAL ? null : choice;
  const previousStartDate = month.isAnnounced ? month.startDate : null;
  const isChanged = startDate !== previousStartDate;
  const canNotify = startDate !== null && (isChanged || !month.notifiedAt);
  const shouldNotify = canNotify && isNotifyOn;

  const save = useMutation({
    mutationFn: () =>
      api.PUT('/staff/month-announcements', {
        body: {
          year: month.year,
          month: month.month,
          startDate,
          previousStartDate,
          shouldNotify,
        },
      }),
    onSuccess() {
      notify(startDate ? 'Annonce publiée' : 'Annonce retirée');
      onClose();
    },
    onError(error) {
      if (getErrorCode(error) !== 'version_conflict') return;
      notify(error.message, { type: 'warning' });
      onClose();
    },
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: [HIJRI_MONTHS_KEY] }),
  });

  return (
    <Dialog open fullWidth maxWidth="xs" onClose={onClose}>
      <DialogTitle>
        1er {month.name} {month.year}
      </DialogTitle>
      <DialogContent>
        <DialogContentText variant="body2">
          Les dates, les horaires et les rappels de l’application suivront
          aussitôt.
        </DialogContentText>
        <RadioGroup
          aria-label="Premier jour du mois"
          value={choice}
          onChange={(_event, value) => setChoice(value)}
          sx={{ my: 1 }}
        >
          {month.possibleDates.map((date) => (
            <FormControlLabel
              key={date}
              value={date}
              label={formatDayHeading(date)}
              control={<Radio />}
            />
          ))}
          {month.isAnnounced && (
            <FormControlLabel
              value={WITHDRAWAL}
              label="Retirer l’annonce"
              control={<Radio />}
            />
          )}
        </RadioGroup>
        <FormControlLabel
          label="Envoyer une notification"
          disabled={!canNotify}
          control={
            <Switch
              checked={shouldNotify}
              onChange={(_event, isOn) => setIsNotifyOn(isOn)}
            />
          }
        />
        {save.error && (
          <Alert severity="error" sx={{ mt: 1 }}>
            {save.error.message}
          </Alert>
        )}
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Annuler</Button>
        <Button
          variant="contained"
          loading={save.isPending}
          disabled={!isChanged && !shouldNotify}
          onClick={() => save.mutate()}
        >
          {startDate ? 'Publier l’annonce' : 'Retirer'}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
