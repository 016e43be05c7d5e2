import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROBLEM_ICONS } from '../../components/player/problemIcons';
import { Notice } from '../../components/ui';
import { isProblemStatus } from '../../domain/player/playbackStatus';
import { usePlayback } from '../../hooks/usePlayer';
import { t } from '../../i18n';
import { spacing } from '../../theme';

/** Says why there is no sound. */
export function PlayerStatus(): ReactElement | null {
  const status = usePlayback((state) => state.status);
  if (!isProblemStatus(status)) return null;
  return (
    <View aria-live="polite" style={styles.status}>
      <Notice
        tone={status === 'failed' ? 'error' : 'warning'}
        icon={PROBLEM_ICONS[status]}
        message={t(`player.problems.${status}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ status: { marginTop: spacing.sm } });
