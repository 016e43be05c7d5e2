import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon } from '../../components/ui';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';

/** Looks like the field of the screen that it opens. */
export function SearchButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      isPadded={false}
      label={t('home.shortcuts.Search')}
      onPress={() => navigation.navigate('Search')}
      style={styles.field}
    >
      <Icon name="magnify" color={colors.textSecondary} />
      <AppText color="textSecondary" numberOfLines={1} style={styles.label}>
        {t('religion.search')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  label: { flex: 1 },
});
