import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '../../components/ui';
import { formatTypedDate, parseTypedDate } from '../../domain/will/typedDate';
import { useToday } from '../../hooks/usePrayerTimes';

interface DateFieldProps {
  label: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { label, value, onChangeText } = props;

  function addSeparators(): void {
    const text = formatTypedDate(parseTypedDate(value));
    if (text && text !== value) onChangeText(text);
  }

  return (
    <TextField
      {...props}
      inputMode="numeric"
      placeholder={t('will.datePlaceholder')}
      onBlur={addSeparators}
      action={
        <IconButton
          icon="calendar-today"
          variant="plain"
          color="primary"
          label={t('will.useToday', { label })}
          onPress={() => onChangeText(formatTypedDate(today))}
        />
      }
    />
  );
}
