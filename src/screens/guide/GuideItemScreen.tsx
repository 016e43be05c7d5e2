import type { ReactElement } from 'react';
import { BookmarkButton } from '../../components/BookmarkButton';
import { Screen, ScreenHeader } from '../../components/ui';
import { useGuideItem } from '../../hooks/useGuide';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { GuideItem } from '../../services/queries/guideQueries';
import { IllustratedDetail } from './IllustratedDetail';
import { MissingGuideItem } from './MissingGuideItem';
import { RecordingDetail } from './RecordingDetail';
import { ReminderDetail } from './ReminderDetail';

function renderDetail(item: GuideItem): ReactElement {
  switch (item.type) {
    case 'reminder':
      return <ReminderDetail reminder={item} />;
    case 'illustrated':
      return <IllustratedDetail guide={item} />;
    default:
      return <RecordingDetail recording={item} />;
  }
}

export function GuideItemScreen({
  route,
}: ScreenProps<'GuideItem'>): ReactElement {
  const query = useGuideItem(route.params.id);
  const item = query.data;
  if (!item) return <MissingGuideItem query={query} />;
  return (
    <Screen key={item.id}>
      <ScreenHeader
        title={t(`guide.detailTitles.${item.type}`)}
        subtitle={t(`guide.topics.${item.topic}`)}
        action={
          <BookmarkButton
            targetType="guide"
            targetId={item.id}
            variant="surface"
          />
        }
      />
      {renderDetail(item)}
    </Screen>
  );
}
