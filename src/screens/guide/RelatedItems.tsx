import type { ReactElement } from 'react';
import { ListGroup, SectionHeader } from '../../components/ui';
import { useGuide } from '../../hooks/useGuide';
import { t } from '../../i18n';
import type { GuideItem } from '../../services/queries/guideQueries';
import { GuideRow } from './GuideRow';

const MAX_ITEM_COUNT = 3;

/** The next items of the same topic, wrapping around, so that following them visits every one. */
export function RelatedItems({
  item,
}: {
  item: GuideItem;
}): ReactElement | null {
  const { data: allItems = [] } = useGuide();
  const topicItems = allItems.filter(({ topic }) => topic === item.topic);
  const index = topicItems.findIndex(({ id }) => id === item.id);
  const relatedItems = [
    ...topicItems.slice(index + 1),
    ...topicItems.slice(0, index),
  ].slice(0, MAX_ITEM_COUNT);
  if (relatedItems.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('guide.related')} />
      <ListGroup>
        {relatedItems.map((relatedItem) => (
          <GuideRow key={relatedItem.id} item={relatedItem} />
        ))}
      </ListGroup>
    </>
  );
}
