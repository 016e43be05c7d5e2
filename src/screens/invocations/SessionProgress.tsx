import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';

interface SessionProgressProps {
  /** For each invocation, whether it is done. */
  doneFlags: boolean[];
  currentIndex?: number;
}

/** One segment for each invocation. */
export function SessionProgress({
  doneFlags,
  currentIndex,
}: SessionProgressProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('invocations.session.progress')}
      aria-valuemin={0}
      aria-valuemax={doneFlags.length}
      aria-valuenow={doneFlags.filter(Boolean).length}
      style={styles.bar}
    >
      {doneFlags.map((isDone, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            isDone && styles.done,
            index === currentIndex && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  done: { backgroundColor: colors.primary },
  current: { backgroundColor: colors.gold },
});
