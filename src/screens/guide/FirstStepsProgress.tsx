import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, screenStyles } from '../../components/ui';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import type { FirstSteps } from './useFirstSteps';

/** For a dark background. */
export function FirstStepsProgress({
  guides,
  checklist: { checkedCount },
}: FirstSteps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={screenStyles.fill}>
        <ProgressBar
          label={t('guide.steps.progress')}
          ratio={checkedCount / guides.length}
          color="gold"
          trackColor="onDarkOverlay"
        />
      </View>
      <AppText variant="caption" color="goldOnDark">
        {t('guide.firstSteps.progress', { checkedCount, total: guides.length })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
});
