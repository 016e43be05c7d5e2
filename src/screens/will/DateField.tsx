import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, TextField, useIsLargeText } from '../../components/ui';
import { formatTypedDate, parseTypedDate } from '../../domain/time/typedDate';
import { useToday } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { spacing } from '../../theme';

interface DateFieldProps {
  label: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export function DateField(props: DateFieldProps): ReactElement {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { value, onChangeText } = props;

  function addSeparators(): void {
    const text = formatTypedDate(parseTypedDate(value));
    if (text && text !== value) onChangeText(text);
  }

  const todayButton = (
    <Button
      variant="text"
      label={t('will.today')}
      style={isLargeText ? styles.buttonBelow : styles.buttonInside}
      onPress={() => onChangeText(formatTypedDate(today))}
    />
  );
  return (
    <>
      <TextField
        {...props}
        inputMode="numeric"
        placeholder={t('will.datePlaceholder')}
        onBlur={addSeparators}
        action={isLargeText ? undefined : todayButton}
      />
      {isLargeText && todayButton}
    </>
  );
}

const styles = StyleSheet.create({
  buttonInside: { marginTop: -spacing.lg, marginRight: spacing.sm },
  buttonBelow: { alignSelf: 'flex-start' },
});
