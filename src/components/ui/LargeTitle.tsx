import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

interface LargeTitleProps {
  title: string;
  subtitle: string;
}

/** The title of a tab's first screen. It scrolls with the content. */
export function LargeTitle({ title, subtitle }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ titles: { paddingTop: spacing.xs } });
