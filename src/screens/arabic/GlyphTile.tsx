import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ArabicText, Card } from '../../components/ui';
import { radii, spacing } from '../../theme';

/** Lays `GlyphTile` elements out in four columns, from right to left. */
export function GlyphGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

interface GlyphTileProps {
  glyph: string;
  caption: string;
  label?: string;
  onPress?: () => void;
}

export function GlyphTile({
  glyph,
  caption,
  ...cardProps
}: GlyphTileProps): ReactElement {
  return (
    <Card isPadded={false} style={styles.tile} {...cardProps}>
      <ArabicText size={34} color="primary" align="center">
        {glyph}
      </ArabicText>
      <AppText
        variant="caption"
        weight="medium"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    paddingBottom: spacing.sm,
    borderRadius: radii.button,
  },
});
