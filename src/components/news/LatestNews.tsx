import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { selectHomeItems } from '../../domain/news/newsOrder';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import { useClockValue } from '../../hooks/useClockValue';
import { useLatestNews } from '../../hooks/useNews';
import { t } from '../../i18n';
import { OfflineBanner } from '../OfflineBanner';
import { QueryView } from '../QueryView';
import { AppText, ListGroup, SectionHeader } from '../ui';
import { NewsRow } from './NewsRow';

export function LatestNews(): ReactElement {
  const navigation = useNavigation();
  const query = useLatestNews();
  const today = useClockValue(getDeviceDate);
  if (query.data?.length === 0) {
    return (
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('news.empty.title')}
      </AppText>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('news.title')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('NewsFeed'),
        }}
      />
      <OfflineBanner query={query} />
      <QueryView query={query} isCompact>
        {(items) => (
          <ListGroup>
            {selectHomeItems(items, today).map((item) => (
              <NewsRow key={item.id} item={item} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
