import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '../../components/ui';
import { colors, spacing } from '../../theme';

interface LinkCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

export function LinkCard({
  leading,
  title,
  subtitle,
  isHighlighted = false,
  onPress,
}: LinkCardProps): ReactElement {
  const accent = isHighlighted ? 'goldText' : 'textSecondary';
  return (
    <Card
      tone={isHighlighted ? 'gold' : 'surface'}
      onPress={onPress}
      style={styles.card}
    >
      {leading}
      <View style={styles.texts}>
        <AppText weight="semiBold">{title}</AppText>
        <AppText variant="secondary" color={accent}>
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-right" color={colors[accent]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
