import { useState, type ReactElement } from 'react';
import {
  Button,
  Sheet,
  TextField,
  type SheetVisibilityProps,
} from '../../components/ui';
import { parseOrdinal } from '../../domain/quran/verseId';
import { t } from '../../i18n';

interface GoToVerseSheetProps extends SheetVisibilityProps {
  verseCount: number;
  onSelect: (verseNumber: number) => void;
}

export function GoToVerseSheet({
  verseCount,
  onSelect,
  ...visibilityProps
}: GoToVerseSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(value: string): void {
    setText(value);
    setIsInvalid(false);
  }

  function submit(): void {
    const verseNumber = parseOrdinal(text, verseCount);
    if (verseNumber === null) return setIsInvalid(true);
    visibilityProps.onClose();
    onSelect(verseNumber);
  }

  return (
    <Sheet
      title={t('quran.goTo.title')}
      onHidden={() => changeText('')}
      {...visibilityProps}
    >
      <TextField
        autoFocus
        label={t('quran.goTo.field')}
        hint={t('quran.goTo.hint', { verseCount })}
        error={isInvalid ? t('quran.goTo.error', { verseCount }) : undefined}
        inputMode="numeric"
        enterKeyHint="go"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submit}
      />
      <Button label={t('quran.goTo.submit')} onPress={submit} />
    </Sheet>
  );
}
