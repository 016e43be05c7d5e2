import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { LatestNews } from '../../components/news/LatestNews';
import { Screen, ScreenBody } from '../../components/ui';
import { useLatestNews } from '../../hooks/useNews';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

export function HomeScreen(): ReactElement {
  const pullToRefresh = usePullToRefresh(useLatestNews().refetch);
  return (
    <Screen>
      <ScreenBody refreshControl={<RefreshControl {...pullToRefresh} />}>
        <LatestNews />
      </ScreenBody>
    </Screen>
  );
}
