import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing, tints, type TintName } from '../../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Star } from './Star';

const MUTED_TINT = { light: colors.border, dark: colors.textSecondary };

interface HubTileProps {
  label: string;
  icon: IconName;
  /** Omit for a greyed-out tile. */
  tint?: TintName;
  badge?: string;
  onPress: () => void;
}

/** Shares a row's width equally with its siblings. */
export function HubTile({
  label,
  icon,
  tint,
  badge,
  onPress,
}: HubTileProps): ReactElement {
  const { light, dark } = tint ? tints[tint] : MUTED_TINT;
  return (
    <Card
      tone={tint ? 'surface' : 'muted'}
      isPadded={false}
      onPress={onPress}
      style={styles.tile}
    >
      <Star size={50} fill={light}>
        <Icon name={icon} color={dark} />
      </Star>
      <AppText
        variant="secondary"
        weight="medium"
        color={tint ? 'text' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
      {badge ? <Badge label={badge} tone={tint} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
});
