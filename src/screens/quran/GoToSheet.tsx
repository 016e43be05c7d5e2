import { useState, type ReactElement } from 'react';
import {
  Button,
  Sheet,
  TextField,
  type SheetVisibilityProps,
} from '../../components/ui';
import { parseOrdinal } from '../../domain/quran/verseId';
import { t } from '../../i18n';

interface GoToSheetProps extends SheetVisibilityProps {
  target: 'verse' | 'page';
  max: number;
  onSelect: (number: number) => void;
}

export function GoToSheet({
  target,
  max,
  onSelect,
  ...visibilityProps
}: GoToSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(value: string): void {
    setText(value);
    setIsInvalid(false);
  }

  function submit(): void {
    const number = parseOrdinal(text, max);
    if (number === null) return setIsInvalid(true);
    visibilityProps.onClose();
    onSelect(number);
  }

  return (
    <Sheet
      title={t(`quran.goTo.${target}.title`)}
      onHidden={() => changeText('')}
      {...visibilityProps}
    >
      <TextField
        autoFocus
        label={t(`quran.goTo.${target}.field`)}
        hint={t('quran.goTo.hint', { max })}
        error={isInvalid ? t('quran.goTo.error', { max }) : undefined}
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
