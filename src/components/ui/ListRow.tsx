import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  default: { icon: 'primary', title: 'text' },
  muted: { icon: 'textSecondary', title: 'textSecondary' },
  danger: { icon: 'error', title: 'error' },
} as const;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A cover or a number, in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron, inside the row's button. `null` shows nothing. */
  accessory?: ReactNode;
  /** Replaces the chevron with a separate control, outside the row's button. */
  action?: ReactNode;
  tone?: keyof typeof TONES;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  accessory,
  action,
  tone = 'default',
  onPress,
}: ListRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && accessory === undefined && !action;
  const content = (
    <Container
      {...(onPress && { onPress })}
      style={[styles.content, Boolean(action) && styles.contentBeforeAction]}
    >
      {leading}
      {icon && <Icon name={icon} color={colors[TONES[tone].icon]} />}
      <View style={styles.texts}>
        <AppText variant="label" color={TONES[tone].title}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText
          variant="secondary"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {accessory}
      {hasChevron && <Icon name="chevron-right" color={colors.textSecondary} />}
    </Container>
  );
  if (!action) return content;
  return (
    <View style={styles.row}>
      {content}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  contentBeforeAction: { flex: 1, paddingRight: spacing.xs },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  action: { paddingRight: spacing.sm },
});
