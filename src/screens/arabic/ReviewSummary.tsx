import type { ReactElement } from 'react';
import { RestartButtons } from '../../components/RestartButtons';
import {
  EmptyState,
  ListGroup,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { t } from '../../i18n';
import type {
  VocabularyList,
  VocabularyWord,
} from '../../services/queries/arabicQueries';
import { WordRow } from './WordRow';

interface ReviewSummaryProps {
  list: VocabularyList;
  missedWords: VocabularyWord[];
  onRestart: () => void;
}

export function ReviewSummary({
  list,
  missedWords,
  onRestart,
}: ReviewSummaryProps): ReactElement {
  const count = missedWords.length;
  return (
    <Screen
      footer={
        <RestartButtons
          restartLabel={t('arabic.review.restart')}
          onRestart={onRestart}
        />
      }
    >
      <ScreenHeader title={list.title} subtitle={t('arabic.review.title')} />
      <ScreenBody>
        <EmptyState
          icon="check-decagram-outline"
          title={t('arabic.review.doneTitle')}
          message={
            count === 0
              ? t('arabic.review.donePerfect')
              : t('arabic.review.doneWithMisses', { count })
          }
        />
        {count > 0 && (
          <ListGroup>
            {missedWords.map((word) => (
              <WordRow key={word.id} list={list} word={word} />
            ))}
          </ListGroup>
        )}
      </ScreenBody>
    </Screen>
  );
}
