import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tints, type TintName } from '../theme';
import {
  AppText,
  ArabicText,
  Badge,
  Icon,
  PatternBackground,
  Touchable,
  useIsLargeText,
  type IconName,
} from './ui';

/** Lays `TopicTile` elements out in two columns, or one with large text. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

interface TopicTileProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tint: TintName;
  badge?: string;
  /** An ornament, for a tile that has a row to itself. */
  arabicTitle?: string;
  onPress: () => void;
}

export function TopicTile({
  title,
  subtitle,
  icon,
  tint,
  badge,
  arabicTitle,
  onPress,
}: TopicTileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wideTile]}
    >
      <PatternBackground gradient={tints[tint].gradient} tileSize={36} />
      {arabicTitle && (
        <ArabicText
          aria-hidden
          size={34}
          color="goldOnDark"
          allowFontScaling={false}
          style={styles.arabicTitle}
        >
          {arabicTitle}
        </ArabicText>
      )}
      <View style={styles.top}>
        <Icon name={icon} size={28} color={colors.goldOnDark} />
        {badge ? <Badge label={badge} tone={tint} /> : null}
      </View>
      <AppText variant="heading" color="onDark" maxFontSizeMultiplier={1.6}>
        {title}
      </AppText>
      <AppText variant="caption" color="onDark">
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    padding: 14,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  arabicTitle: { position: 'absolute', top: 0, right: spacing.lg },
  wideTile: { flexBasis: '100%' },
  top: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: spacing.lg,
  },
});
