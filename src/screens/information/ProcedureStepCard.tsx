import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Icon,
  screenStyles,
  Touchable,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ProcedureStep } from '../../services/queries/informationQueries';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { CallButton } from './CallButton';
import { ProcedureStepDetails } from './ProcedureStepDetails';

interface ProcedureStepCardProps {
  step: ProcedureStep;
  stepNumber: number;
  isLast: boolean;
  isChecked: boolean;
  isExpanded: boolean;
  onToggleChecked: () => void;
  onToggleExpanded: () => void;
}

export function ProcedureStepCard({
  step,
  stepNumber,
  isLast,
  isChecked,
  isExpanded,
  onToggleChecked,
  onToggleExpanded,
}: ProcedureStepCardProps): ReactElement {
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={t('information.death.stepDone', { title: step.title })}
          onPress={onToggleChecked}
          style={styles.markerTarget}
        >
          <View
            style={[
              styles.marker,
              isExpanded && styles.currentMarker,
              isChecked && styles.checkedMarker,
            ]}
          >
            {isChecked ? (
              <Icon name="check" size={18} color={colors.onDark} />
            ) : (
              <AppText
                variant="label"
                color={isExpanded ? 'primary' : 'textSecondary'}
                allowFontScaling={false}
              >
                {stepNumber}
              </AppText>
            )}
          </View>
        </Touchable>
        {!isLast && (
          <View style={[styles.line, isChecked && styles.checkedLine]} />
        )}
      </View>
      <Card isPadded={false} style={screenStyles.fill}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={onToggleExpanded}
          style={styles.header}
        >
          <AppText variant="label" style={screenStyles.fill}>
            {step.title}
          </AppText>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.textSecondary}
          />
        </Touchable>
        {(isExpanded || step.phone !== null) && (
          <View style={styles.content}>
            {step.phone !== null && <CallButton number={step.phone} />}
            {isExpanded && <ProcedureStepDetails step={step} />}
            {isExpanded && !isChecked && (
              <Button
                variant="tonal"
                icon="check"
                label={t('information.death.markDone')}
                onPress={onToggleChecked}
              />
            )}
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.xs, marginLeft: -6 },
  rail: { alignItems: 'center', paddingTop: 6 },
  markerTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 6,
  },
  marker: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primaryTintStrong,
  },
  currentMarker: { borderColor: colors.primary },
  checkedMarker: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  // It crosses the gap between cards to reach the next marker.
  line: {
    flex: 1,
    width: 2,
    marginBottom: -(spacing.md + 6),
    backgroundColor: colors.primaryTintStrong,
  },
  checkedLine: { backgroundColor: colors.primary },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.lg,
  },
  content: { gap: spacing.md, paddingHorizontal: 14, paddingBottom: 14 },
});
