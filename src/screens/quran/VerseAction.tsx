import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../../components/ui';
import { colors, spacing } from '../../theme';

interface VerseActionProps {
  icon: IconName;
  label: string;
  /** Makes the action a checkbox. */
  isChecked?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function VerseAction({
  icon,
  label,
  isChecked,
  isLoading,
  onPress,
}: VerseActionProps): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.action}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.onDark} />
      ) : (
        <Icon name={icon} color={isChecked ? colors.gold : colors.onDark} />
      )}
      <AppText
        variant="caption"
        weight="medium"
        color="onDark"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
});
