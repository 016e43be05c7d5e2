import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { colors } from '../theme';
import { EmptyState } from './ui';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.crash.restart'),
          icon: 'refresh',
          onPress: resetErrorBoundary,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
