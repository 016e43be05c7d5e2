import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Omit for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && (
          <Icon
            name={icon}
            size={18}
            color={isSelected ? colors.onDark : colors.primary}
          />
        )}
        <AppText
          variant="secondary"
          weight="medium"
          color={isSelected ? 'onDark' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
