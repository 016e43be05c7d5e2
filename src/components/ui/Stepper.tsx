import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        color="primary"
        isRepeatable
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        variant="label"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={styles.value}
      >
        {valueText}
      </AppText>
      <IconButton
        icon="plus"
        color="primary"
        isRepeatable
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 72 },
});
