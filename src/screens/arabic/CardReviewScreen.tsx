import { useState, type ReactElement } from 'react';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import { createCardReview } from '../../domain/arabic/cardReview';
import { useArabicContent } from '../../hooks/useArabic';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { VocabularyList } from '../../services/queries/arabicQueries';
import { CardDeck } from './CardDeck';
import { ReviewSummary } from './ReviewSummary';

function ListReview({ list }: { list: VocabularyList }): ReactElement {
  const [review, setReview] = useState(() => createCardReview(list.words));
  return review.cards.length > 0 ? (
    <CardDeck list={list} review={review} onChange={setReview} />
  ) : (
    <ReviewSummary
      list={list}
      missedWords={review.missedWords}
      onRestart={() => setReview(createCardReview(list.words))}
    />
  );
}

export function CardReviewScreen({
  route,
}: ScreenProps<'CardReview'>): ReactElement {
  const query = useArabicContent();
  const list = query.data?.lists.find(({ id }) => id === route.params.listId);
  return list ? (
    <ListReview list={list} />
  ) : (
    <ContentPlaceholder
      title={t('arabic.review.title')}
      query={query}
      reason="removed"
    />
  );
}
