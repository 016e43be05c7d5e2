import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../../components/ui';
import { colors, spacing } from '../../theme';

interface PlayerActionProps {
  icon: IconName;
  caption: string;
  /** For screen readers, when the caption does not say enough. */
  label?: string;
  isActive?: boolean;
  onPress: () => void;
}

export function PlayerAction({
  icon,
  caption,
  label = caption,
  isActive = false,
  onPress,
}: PlayerActionProps): ReactElement {
  const color = isActive ? 'goldOnDark' : 'onDarkSecondary';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={24} color={colors[color]} />
      <AppText
        variant="caption"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    maxWidth: 110,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
