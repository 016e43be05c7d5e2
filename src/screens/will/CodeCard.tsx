import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function CodeCard({ groups }: { groups: string[] }): ReactElement {
  const lines = [groups.slice(0, 2), groups.slice(2, 4), groups.slice(4)];
  return (
    <Card tone="primary">
      <AppText variant="caption" color="textSecondary" align="center">
        {t('will.code.label')}
      </AppText>
      <AppText
        selectable
        maxFontSizeMultiplier={1.4}
        variant="title"
        color="darkSurface"
        align="center"
        style={styles.code}
      >
        {lines.map((line) => line.join(' - ')).join('\n')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { paddingTop: spacing.sm, letterSpacing: 2, lineHeight: 38 },
});
