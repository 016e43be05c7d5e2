import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, Icon, Star } from '../../components/ui';
import { t } from '../../i18n';
import { NARROW_SCREEN_WIDTH, radii, spacing, tints } from '../../theme';

const SHORTCUTS = [
  { route: 'Quran', icon: 'book-open-page-variant', tint: 'green' },
  { route: 'Invocations', icon: 'heart-outline', tint: 'gold' },
  { route: 'Qibla', icon: 'compass-outline', tint: 'blue' },
  { route: 'Search', icon: 'magnify', tint: 'plum' },
] as const;

export function Shortcuts(): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ route, icon, tint }) => (
        <Card
          key={route}
          isPadded={false}
          onPress={() => navigation.navigate(route)}
          style={[styles.shortcut, isNarrow && styles.narrowShortcut]}
        >
          <Star size={38} fill={tints[tint].light}>
            <Icon name={icon} size={20} color={tints[tint].dark} />
          </Star>
          <AppText
            variant="caption"
            weight="medium"
            maxFontSizeMultiplier={1.1}
          >
            {t(`home.shortcuts.${route}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  // Equal widths would cut the longest label.
  narrowShortcut: { flexBasis: 'auto', paddingHorizontal: spacing.xs },
});
