import QuranIcon from '@mui/icons-material/MenuBookOutlined';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  TextField,
} from '@mui/material';
import { useState, type ReactElement } from 'react';
import { PassagePreview, usePassage } from '../../components/PassagePreview';

/** Quotes verses from the Quran data, so that nobody types them. */
export function QuoteVerseButton({
  onQuote,
}: {
  onQuote: (markdown: string) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [reference, setReference] = useState('');
  const passage = usePassage(reference.trim()).data;

  function insertQuotation(): void {
    if (!passage) return;
    const { textAr, textFr, source } = passage;
    onQuote(`> ${textAr}\n>\n> ${textFr}\n>\n> *${source}*`);
    setIsOpen(false);
    setReference('');
  }

  return (
    <>
      <Button startIcon={<QuranIcon />} onClick={() => setIsOpen(true)}>
        Citer un verset
      </Button>
      <Dialog open={isOpen} onClose={() => setIsOpen(false)} fullWidth>
        <DialogTitle>Citer un verset</DialogTitle>
        <DialogContent>
          <TextField
            label="Sourate et verset"
            helperText="Par exemple 2:255 ou 112:1-4."
            value={reference}
            onChange={(event) => setReference(event.target.value)}
            autoFocus
            sx={{ mb: 2 }}
          />
          <PassagePreview reference={reference.trim()} />
        </DialogContent>
        <DialogActions>
          <Button onClick={() => setIsOpen(false)}>Annuler</Button>
          <Button
            variant="contained"
            disabled={!passage}
            onClick={insertQuotation}
          >
            Ajouter à la réponse
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
