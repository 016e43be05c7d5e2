import { Fragment, memo, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  AppText,
  ArabicText,
  Badge,
  PatternBackground,
  Touchable,
  useReducedMotion,
} from '../../components/ui';
import type { ReviewCard } from '../../domain/arabic/cardReview';
import { t } from '../../i18n';
import type { VocabularyWord } from '../../services/queries/arabicQueries';
import {
  ANIMATION_DURATION_MS,
  colors,
  heroGradients,
  radii,
  spacing,
} from '../../theme';

interface FlipCardProps {
  card: ReviewCard<VocabularyWord>;
  isActive: boolean;
}

export const FlipCard = memo(function FlipCard({
  card: { word, grade },
  isActive,
}: FlipCardProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [isFlipped, setIsFlipped] = useState(false);
  const [turnProgress] = useState(() => new Animated.Value(1));
  const rotateY = turnProgress.interpolate({
    inputRange: [0, 1],
    outputRange: ['-90deg', '0deg'],
  });

  // Only the visible face is rendered, so that a screen reader cannot reach the answer.
  function flipCard(): void {
    setIsFlipped(!isFlipped);
    if (isMotionReduced) return;
    turnProgress.setValue(0);
    Animated.timing(turnProgress, {
      toValue: 1,
      duration: ANIMATION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }

  const front = (
    <Fragment key="front">
      <PatternBackground gradient={heroGradients.day} />
      <ArabicText size={56} color="goldOnDark" align="center">
        {word.textAr}
      </ArabicText>
      <AppText
        variant="secondary"
        color="onDarkSecondary"
        align="center"
        style={styles.hint}
      >
        {t('arabic.review.flipHint')}
      </AppText>
    </Fragment>
  );

  const back = (
    <Fragment key="back">
      <ArabicText size={36} color="primary" align="center">
        {word.textAr}
      </ArabicText>
      <AppText variant="reading" color="goldText" align="center">
        {word.transliteration}
      </AppText>
      <AppText variant="largeTitle" align="center" maxFontSizeMultiplier={1.3}>
        {word.meaningFr}
      </AppText>
    </Fragment>
  );

  return (
    <Animated.View
      style={[
        styles.frame,
        { transform: [{ perspective: 1000 }, { rotateY }] },
      ]}
    >
      <Touchable
        aria-label={
          isFlipped
            ? t('arabic.review.showWord', { meaning: word.meaningFr })
            : t('arabic.review.showMeaning', { word: word.transliteration })
        }
        tabIndex={isActive ? 0 : -1}
        onPress={flipCard}
        style={styles.card}
      >
        {isFlipped ? back : front}
        {grade && (
          <View style={styles.grade}>
            <Badge
              label={t(`arabic.review.grades.${grade}`)}
              tone={grade === 'known' ? 'green' : 'clay'}
            />
          </View>
        )}
      </Touchable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, maxHeight: 480 },
  card: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  hint: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xl,
    left: spacing.lg,
  },
  grade: { position: 'absolute', top: spacing.lg, left: spacing.lg },
});
