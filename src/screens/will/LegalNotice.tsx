import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '../../components/ui';
import { t } from '../../i18n';
import { colors, spacing } from '../../theme';

export function LegalNotice(): ReactElement {
  return (
    <Card tone="gold" style={styles.card}>
      <Icon name="scale-balance" color={colors.goldText} />
      <View style={styles.texts}>
        <AppText variant="label">{t('will.legal.title')}</AppText>
        <AppText variant="secondary">{t('will.legal.form')}</AppText>
        <AppText variant="secondary" color="goldText">
          {t('will.legal.remainder')}
        </AppText>
        <AppText variant="secondary" color="goldText">
          {t('will.legal.reservedShare')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
