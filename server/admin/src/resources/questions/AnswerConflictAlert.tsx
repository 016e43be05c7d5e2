import { Alert, AlertTitle, Box, Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import type { AssignedQuestion } from './labels';

interface AnswerConflictAlertProps {
  storedQuestion: AssignedQuestion;
  onKeep: () => void;
  onLoad: () => void;
}

export function AnswerConflictAlert({
  storedQuestion: { answer, draft },
  onKeep,
  onLoad,
}: AnswerConflictAlertProps): ReactElement {
  return (
    <Alert
      severity="warning"
      sx={{ mb: 2, '& .MuiAlert-message': { flex: 1 } }}
    >
      <AlertTitle>
        {answer
          ? 'Cette réponse a changé depuis que vous l’avez ouverte.'
          : 'Ce brouillon a été modifié dans une autre fenêtre.'}
      </AlertTitle>
      Votre texte est toujours là, mais il n’est pas enregistré. Voici celui qui
      l’est&nbsp;:
      <Box
        dir="auto"
        sx={{
          my: 1.5,
          p: 1.5,
          maxHeight: 200,
          overflow: 'auto',
          whiteSpace: 'pre-wrap',
          borderRadius: 1,
          bgcolor: 'background.paper',
          color: 'text.primary',
        }}
      >
        {answer ?? draft ?? 'Le brouillon est vide.'}
      </Box>
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
        <Button variant="contained" color="warning" onClick={onKeep}>
          Garder mon texte
        </Button>
        <Button color="warning" onClick={onLoad}>
          Reprendre le texte enregistré
        </Button>
      </Stack>
    </Alert>
  );
}
