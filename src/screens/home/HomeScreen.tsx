import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { LatestNews } from '../../components/news/LatestNews';
import { OffsetConflictNotice } from '../../components/calendar/OffsetConflictNotice';
import { PlaceNotices } from '../../components/prayer/PlaceNotices';
import { Screen, ScreenBody } from '../../components/ui';
import { findOffsetConflict } from '../../domain/hijri/announcedMonths';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { useLatestNews } from '../../hooks/useNews';
import { usePrayerParameters, useToday } from '../../hooks/usePrayerTimes';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServices } from '../../hooks/useServices';
import { HomeHeader } from './HomeHeader';
import { HomePrayerCard } from './HomePrayerCard';
import { MomentCard } from './MomentCard';
import { PlaceInvitation } from './PlaceInvitation';
import { Shortcuts } from './Shortcuts';
import { UpcomingEvents } from './UpcomingEvents';

/** True until the month has started by both the announcement and the user's offset. */
function useIsMonthStartDisputed(): boolean {
  const today = useToday();
  const conflict = findOffsetConflict(today, useHijriCalendar());
  if (!conflict) return false;
  return (
    today <= conflict.announcement.startDate || today <= conflict.ownStartDate
  );
}

export function HomeScreen(): ReactElement {
  const parameters = usePrayerParameters();
  const isMonthStartDisputed = useIsMonthStartDisputed();
  const hasNoNews = useLatestNews().data?.length === 0;
  const { content } = useServices();
  const pullToRefresh = usePullToRefresh(() => content.revalidate());
  return (
    <Screen>
      <ScreenBody refreshControl={<RefreshControl {...pullToRefresh} />}>
        <HomeHeader />
        {parameters ? (
          <HomePrayerCard parameters={parameters} />
        ) : (
          <PlaceInvitation />
        )}
        <PlaceNotices />
        {isMonthStartDisputed ? <OffsetConflictNotice /> : <MomentCard />}
        <Shortcuts />
        {hasNoNews && <UpcomingEvents />}
        <LatestNews />
      </ScreenBody>
    </Screen>
  );
}
