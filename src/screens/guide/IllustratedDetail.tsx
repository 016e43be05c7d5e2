import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import { RemoteImage } from '../../components/RemoteImage';
import {
  Button,
  ListGroup,
  ListRow,
  ScreenBody,
  SectionHeader,
} from '../../components/ui';
import { usePrefetchImages } from '../../hooks/useCachedImage';
import { t } from '../../i18n';
import type { IllustratedGuide } from '../../services/queries/guideQueries';
import { colors, radii } from '../../theme';
import { DetailTitle } from './DetailTitle';
import { NextGuideButton } from './NextGuideButton';
import { RelatedItems } from './RelatedItems';
import { STEP_ASPECT_RATIO, StepImage } from './StepImage';
import { useFirstSteps } from './useFirstSteps';

export function IllustratedDetail({
  guide,
}: {
  guide: IllustratedGuide;
}): ReactElement {
  const navigation = useNavigation();
  const { id, steps, body } = guide;
  const isFinished = useFirstSteps().checklist.isChecked(id);
  // Opening a guide once makes all of its steps readable offline.
  usePrefetchImages(useMemo(() => steps.map((step) => step.imageUrl), [steps]));

  function openStep(stepIndex: number): void {
    navigation.navigate('GuideSteps', { id, stepIndex });
  }

  return (
    <ScreenBody>
      {steps[0] && (
        <View aria-hidden>
          <StepImage step={steps[0]} />
        </View>
      )}
      <DetailTitle item={guide} />
      <NextGuideButton guideId={id} />
      <Button
        variant={isFinished ? 'tonal' : 'primary'}
        label={t(isFinished ? 'guide.steps.review' : 'guide.steps.start')}
        onPress={() => openStep(0)}
      />
      <MarkdownText text={body} />
      <SectionHeader title={t('guide.steps.title')} />
      <ListGroup>
        {steps.map(({ title, thumbnailUrl }, index) => (
          <ListRow
            key={index}
            title={`${index + 1}. ${title}`}
            leading={
              <RemoteImage
                aria-hidden
                path={thumbnailUrl}
                style={styles.thumbnail}
              />
            }
            onPress={() => openStep(index)}
          />
        ))}
      </ListGroup>
      <RelatedItems item={guide} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 54 * STEP_ASPECT_RATIO,
    height: 54,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
});
