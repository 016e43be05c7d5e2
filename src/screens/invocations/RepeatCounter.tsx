import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, Touchable } from '../../components/ui';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';

interface RepeatCounterProps {
  title: string;
  total: number;
  count: number;
  onIncrement: () => void;
  onReset: () => void;
}

export function RepeatCounter({
  title,
  total,
  count,
  onIncrement,
  onReset,
}: RepeatCounterProps): ReactElement {
  const isDone = count >= total;
  const color = isDone ? 'onDark' : 'primary';
  return (
    <View style={styles.counter}>
      <Touchable
        aria-label={t('invocations.counter.label', { title, count, total })}
        isRepeatable
        disabled={isDone}
        onPress={onIncrement}
        style={[styles.button, isDone && styles.doneButton]}
      >
        {!isDone && (
          <View
            style={[styles.progress, { width: `${(count / total) * 100}%` }]}
          />
        )}
        <View style={styles.content}>
          <Icon
            name={isDone ? 'check-circle' : 'gesture-tap'}
            color={colors[color]}
          />
          <AppText variant="label" color={color} style={styles.hint}>
            {isDone
              ? t('invocations.counter.done')
              : t('invocations.counter.hint', { total })}
          </AppText>
          <AppText variant="heading" color={color}>
            {`${count}/${total}`}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="restore"
        label={t('invocations.counter.reset', { title })}
        isDisabled={count === 0}
        onPress={onReset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: {
    flex: 1,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  doneButton: { backgroundColor: colors.primary },
  progress: {
    position: 'absolute',
    bottom: 0,
    height: spacing.xs,
    backgroundColor: colors.primary,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.md,
  },
  hint: { flex: 1 },
});
