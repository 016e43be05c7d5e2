import {
  Fragment,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { PlayButton } from '../../components/player/PlayButton';
import {
  AppText,
  Button,
  ProgressBar,
  Screen,
  ScreenHeader,
  screenStyles,
  useReducedMotion,
} from '../../components/ui';
import {
  countKnownWords,
  gradeCard,
  type CardReview,
} from '../../domain/arabic/cardReview';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type {
  VocabularyList,
  VocabularyWord,
} from '../../services/queries/arabicQueries';
import { spacing } from '../../theme';
import { createWordTrack } from '../../services/tracks/arabicTracks';
import { FlipCard } from './FlipCard';

const GRADE_BUTTONS = [
  { grade: 'missed', icon: 'refresh', variant: 'outline' },
  { grade: 'known', icon: 'check', variant: 'primary' },
] as const;

interface CardDeckProps {
  list: VocabularyList;
  review: CardReview<VocabularyWord>;
  onChange: Dispatch<SetStateAction<CardReview<VocabularyWord>>>;
}

export function CardDeck({
  list,
  review,
  onChange,
}: CardDeckProps): ReactElement {
  const { Pager } = useServices().adapters;
  const isMotionReduced = useReducedMotion();
  const { cards, cardIndex, roundNumber, wordCount } = review;
  const currentWord = cards[cardIndex]?.word;
  const track = currentWord && createWordTrack(list, currentWord);
  const knownCount = countKnownWords(review);
  const progressLabel = t('arabic.review.progress', {
    count: knownCount,
    total: wordCount,
  });

  return (
    <Screen
      footer={GRADE_BUTTONS.map(({ grade, ...appearance }) => (
        <Button
          key={grade}
          label={t(`arabic.review.grades.${grade}`)}
          onPress={() => onChange((current) => gradeCard(current, grade))}
          style={screenStyles.fill}
          {...appearance}
        />
      ))}
    >
      <ScreenHeader
        title={list.title}
        subtitle={t(
          roundNumber === 1
            ? 'arabic.review.position'
            : 'arabic.review.retryPosition',
          { number: cardIndex + 1, total: cards.length },
        )}
        action={track && <PlayButton track={track} />}
      />
      <View style={screenStyles.toolbar}>
        <ProgressBar label={progressLabel} ratio={knownCount / wordCount} />
        <AppText variant="caption" color="textSecondary" align="center">
          {progressLabel}
        </AppText>
      </View>
      <Pager
        key={roundNumber}
        pageIndex={cardIndex}
        isAnimated={!isMotionReduced}
        onPageChange={(pageIndex) =>
          onChange((current) => ({ ...current, cardIndex: pageIndex }))
        }
      >
        {cards.map((card, index) => (
          <Fragment key={card.word.id}>
            {/* Only the cards that a swipe can reveal are mounted. */}
            {Math.abs(index - cardIndex) <= 1 && (
              <View aria-hidden={index !== cardIndex} style={styles.page}>
                <FlipCard card={card} isActive={index === cardIndex} />
              </View>
            )}
          </Fragment>
        ))}
      </Pager>
      <LeaveConfirmation
        isEnabled={roundNumber > 1 || cards.some(({ grade }) => grade)}
        title={t('arabic.review.leave.title')}
        message={t('arabic.review.leave.message')}
        confirmLabel={t('arabic.review.leave.confirm')}
        cancelLabel={t('arabic.review.leave.cancel')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
});
