import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { fill: 'primaryTint', text: 'primary', icon: 'information-outline' },
  warning: { fill: 'goldTint', text: 'goldText', icon: 'alert-outline' },
  error: { fill: 'errorTint', text: 'error', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
}: NoticeProps): ReactElement {
  const { fill, text } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={20} color={colors[text]} />
      <View style={styles.content}>
        <AppText
          variant="secondary"
          color={text}
          role={tone === 'error' ? 'alert' : undefined}
        >
          {message}
        </AppText>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -5,
    marginBottom: -spacing.sm,
  },
});
