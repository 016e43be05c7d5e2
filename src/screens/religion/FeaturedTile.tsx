import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Icon,
  PatternBackground,
  Touchable,
  type IconName,
} from '../../components/ui';
import { colors, radii, spacing, tints, type TintName } from '../../theme';

interface FeaturedTileProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tint: TintName;
  onPress: () => void;
}

export function FeaturedTile({
  title,
  subtitle,
  icon,
  tint,
  onPress,
}: FeaturedTileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <PatternBackground gradient={tints[tint].gradient} tileSize={36} />
      <Icon name={icon} size={28} color={colors.goldOnDark} />
      <AppText variant="heading" color="onDark" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="onDark">
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: 14, borderRadius: radii.card, overflow: 'hidden' },
  title: { marginTop: spacing.xl, marginBottom: 2 },
});
