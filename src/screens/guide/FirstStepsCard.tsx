import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  PatternBackground,
  screenStyles,
  Star,
  Touchable,
} from '../../components/ui';
import { t } from '../../i18n';
import { colors, heroGradients, radii, spacing } from '../../theme';
import { FirstStepsProgress } from './FirstStepsProgress';
import { useFirstSteps, type FirstSteps } from './useFirstSteps';

function getSubtitle({ nextGuide, checklist }: FirstSteps): string {
  if (!nextGuide) return t('guide.firstSteps.finished');
  return checklist.checkedCount === 0
    ? t('guide.firstSteps.hint')
    : t('guide.firstSteps.next', { title: nextGuide.title });
}

/** Opens the beginner's path. Shows nothing when none of its guides is published. */
export function FirstStepsCard(): ReactElement | null {
  const navigation = useNavigation();
  const firstSteps = useFirstSteps();
  const { guides, nextGuide, checklist } = firstSteps;
  if (guides.length === 0) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('FirstSteps')}
      style={styles.card}
    >
      <PatternBackground gradient={heroGradients.day} tileSize={36} />
      <Star size={52} fill={colors.darkSurface} stroke={colors.gold}>
        <Icon name={nextGuide ? 'stairs' : 'check'} color={colors.goldOnDark} />
      </Star>
      <View style={screenStyles.fill}>
        <AppText variant="heading" color="onDark">
          {t('guide.firstSteps.title')}
        </AppText>
        <AppText variant="secondary" color="onDarkSecondary">
          {getSubtitle(firstSteps)}
        </AppText>
        {nextGuide && checklist.checkedCount > 0 && (
          <FirstStepsProgress {...firstSteps} />
        )}
      </View>
      <Icon name="chevron-right" color={colors.onDark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
