import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import { MIN_TOUCH_SIZE, NARROW_SCREEN_WIDTH, spacing } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** One `IconButton`. */
  action?: ReactNode;
  backIcon?: IconName;
  variant?: 'surface' | 'onDark' | 'onImage';
}

export function ScreenHeader({
  title,
  subtitle,
  action,
  backIcon = 'chevron-left',
  variant = 'surface',
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const isOnLight = variant === 'surface';
  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        variant={variant}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            color={isOnLight ? 'text' : 'onDark'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={isNarrow && styles.narrowTitle}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="caption"
            color={isOnLight ? 'textSecondary' : 'onDarkSecondary'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  narrowTitle: { fontSize: 16 },
  titles: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
