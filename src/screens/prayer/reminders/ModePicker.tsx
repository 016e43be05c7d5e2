import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import {
  REMINDER_MODES,
  type ReminderMode,
} from '../../../domain/reminders/reminderSettings';
import { t } from '../../../i18n';
import { colors, radii, spacing } from '../../../theme';
import { MODE_ICONS } from './modeIcons';

interface ModePickerProps {
  value: ReminderMode;
  onChange: (mode: ReminderMode) => void;
}

export function ModePicker({ value, onChange }: ModePickerProps): ReactElement {
  return (
    <View style={styles.picker}>
      <View
        role="radiogroup"
        aria-label={t('reminders.modeLabel')}
        style={styles.modes}
      >
        {REMINDER_MODES.map((mode) => {
          const isSelected = mode === value;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(mode)}
              style={[styles.mode, isSelected && styles.selected]}
            >
              <Icon name={MODE_ICONS[mode]} color={colors[color]} />
              <AppText
                variant="caption"
                weight="medium"
                color={color}
                maxFontSizeMultiplier={1.2}
              >
                {t(`reminders.modes.${mode}.name`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t(`reminders.modes.${value}.hint`)}
        {value === 'alarm' &&
          Platform.OS === 'ios' &&
          ` ${t('reminders.silentSwitchNote')}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  modes: { flexDirection: 'row', gap: spacing.sm },
  mode: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTintStrong,
  },
});
