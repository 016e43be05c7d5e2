import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../components/ui';
import { spacing } from '../../theme';

interface StepLinkProps {
  question: string;
  label: string;
  onPress: () => void;
}

export function StepLink({ question, ...props }: StepLinkProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary">{question}</AppText>
      <Button variant="text" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
