import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { OfflineError } from '../services/api/ApiError';
import { colors, spacing } from '../theme';
import { AppText } from './ui';

interface PagedListFooterProps {
  list: { data?: unknown[]; error: unknown; isLoadingMore: boolean };
  /** Says why the list ends early. */
  offlineMessage: string;
}

export function PagedListFooter({
  list: { data = [], error, isLoadingMore },
  offlineMessage,
}: PagedListFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      {isLoadingMore && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      )}
      {data.length > 0 && error instanceof OfflineError && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {offlineMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
