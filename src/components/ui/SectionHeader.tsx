import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="secondary" weight="medium" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.sm },
  title: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -10,
    paddingLeft: spacing.lg,
    justifyContent: 'center',
  },
});
