import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { BookmarkButton } from '../../components/BookmarkButton';
import {
  Button,
  ProgressBar,
  Screen,
  ScreenHeader,
  screenStyles,
  useReducedMotion,
} from '../../components/ui';
import { FIRST_STEP_IDS } from '../../domain/guide/firstSteps';
import { useGuideItem } from '../../hooks/useGuide';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { createStepTrack } from '../../services/tracks/guideTracks';
import { spacing } from '../../theme';
import { MissingGuideItem } from './MissingGuideItem';
import { StepPage } from './StepPage';
import { useFirstSteps } from './useFirstSteps';

export function GuideStepsScreen({
  navigation,
  route: { params },
}: ScreenProps<'GuideSteps'>): ReactElement {
  const { Pager } = useServices().adapters;
  const isMotionReduced = useReducedMotion();
  const query = useGuideItem(params.id);
  const [selectedIndex, setSelectedIndex] = useState(params.stepIndex);
  const { checklist } = useFirstSteps();
  const guide = query.data;
  if (guide?.type !== 'illustrated') return <MissingGuideItem query={query} />;

  const { steps } = guide;
  // A refresh may remove steps while the guide is open.
  const stepIndex = Math.min(selectedIndex, steps.length - 1);
  const isLastStep = stepIndex === steps.length - 1;

  function formatPosition(index: number): string {
    return t('guide.steps.position', {
      number: index + 1,
      count: steps.length,
    });
  }

  function selectStep(index: number): void {
    setSelectedIndex(index);
    AccessibilityInfo.announceForAccessibility(
      `${formatPosition(index)}, ${steps[index]?.title}`,
    );
  }

  function finishGuide(): void {
    if (FIRST_STEP_IDS.includes(params.id) && !checklist.isChecked(params.id)) {
      checklist.toggleItem(params.id);
    }
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          <Button
            variant="outline"
            label={t('guide.steps.previous')}
            isDisabled={stepIndex === 0}
            onPress={() => selectStep(stepIndex - 1)}
            style={screenStyles.fill}
          />
          <Button
            label={t(isLastStep ? 'guide.steps.finish' : 'guide.steps.next')}
            onPress={() =>
              isLastStep ? finishGuide() : selectStep(stepIndex + 1)
            }
            style={screenStyles.fill}
          />
        </>
      }
    >
      <ScreenHeader
        title={guide.title}
        subtitle={formatPosition(stepIndex)}
        backIcon="close"
        action={
          <BookmarkButton
            targetType="guide"
            targetId={guide.id}
            variant="surface"
          />
        }
      />
      <View style={styles.progress}>
        <ProgressBar
          label={t('guide.steps.progress')}
          ratio={(stepIndex + 1) / steps.length}
        />
      </View>
      <Pager
        pageIndex={stepIndex}
        onPageChange={selectStep}
        isAnimated={!isMotionReduced}
      >
        {steps.map((step, index) => (
          <View key={index} style={screenStyles.fill}>
            {/* Only the pages that a swipe can reveal hold a decoded image. */}
            {Math.abs(index - stepIndex) <= 1 && (
              <StepPage step={step} track={createStepTrack(guide, index)} />
            )}
          </View>
        ))}
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
