import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { spacing } from '../theme';
import { Button, screenStyles, useIsLargeText } from './ui';

interface RestartButtonsProps {
  restartLabel: string;
  onRestart: () => void;
}

/** For the footer of a finished exercise: starts it again, or closes the screen. */
export function RestartButtons({
  restartLabel,
  onRestart,
}: RestartButtonsProps): ReactElement {
  const navigation = useNavigation();
  const isInline = !useIsLargeText();
  return (
    <View style={[styles.buttons, isInline && styles.inline]}>
      <Button
        variant="outline"
        label={restartLabel}
        onPress={onRestart}
        style={isInline && screenStyles.fill}
      />
      <Button
        label={t('common.content.finish')}
        onPress={() => navigation.goBack()}
        style={isInline && screenStyles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, gap: spacing.md },
  inline: { flexDirection: 'row' },
});
