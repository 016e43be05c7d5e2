import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { LatestNews } from '../../components/news/LatestNews';
import { Screen, ScreenBody } from '../../components/ui';
import { useLatestNews } from '../../hooks/useNews';
import { usePrayerParameters } from '../../hooks/usePrayerTimes';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { HomeHeader } from './HomeHeader';
import { HomePrayerCard } from './HomePrayerCard';
import { PlaceInvitation } from './PlaceInvitation';

export function HomeScreen(): ReactElement {
  const parameters = usePrayerParameters();
  const pullToRefresh = usePullToRefresh(useLatestNews().refetch);
  return (
    <Screen>
      <ScreenBody refreshControl={<RefreshControl {...pullToRefresh} />}>
        <HomeHeader />
        {parameters ? (
          <HomePrayerCard parameters={parameters} />
        ) : (
          <PlaceInvitation />
        )}
        <LatestNews />
      </ScreenBody>
    </Screen>
  );
}
