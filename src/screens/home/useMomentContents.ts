import { useNavigation } from '@react-navigation/native';
import { getDailyReminder } from '../../domain/guide/dailyReminder';
import { findSoughtMonth } from '../../domain/hijri/announcedMonths';
import {
  RAMADAN_MONTH,
  toGregorianDate,
  toHijriDate,
} from '../../domain/hijri/hijriDate';
import {
  ARAFAT_DAY,
  ASHURA_DAY,
  type Moment,
} from '../../domain/home/chooseMoment';
import { toLocalNoon } from '../../domain/time/isoDate';
import { useCalendarEvents } from '../../hooks/useCalendarEvents';
import { useGuide } from '../../hooks/useGuide';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { useKeyedInvocation } from '../../hooks/useInvocations';
import { useToday } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { formatDay, WEEKDAY_PATTERN } from '../../i18n/formatDay';
import type { MomentRowProps } from './MomentRow';

const KAHF_SURAH = '18';

/** Undefined when the card has nothing to open. */
type Content = MomentRowProps | undefined;

function useDailyInvocations(key: 'morning' | 'evening'): Content {
  const navigation = useNavigation();
  const keyed = useKeyedInvocation(key);
  if (!keyed || keyed.progress.isFinished) return undefined;
  const { doneCount, totalCount } = keyed.progress;
  return {
    icon: key === 'morning' ? 'weather-sunset-up' : 'weather-sunset-down',
    title: t(`home.moments.${key}`),
    subtitle:
      doneCount === 0
        ? t('home.moments.invocationCount', { count: totalCount })
        : t('home.moments.invocationProgress', { doneCount, totalCount }),
    onPress: () => navigation.navigate('InvocationSession', keyed.params),
  };
}

function useFastEve(key: 'arafat' | 'ashura'): Content {
  const navigation = useNavigation();
  const { month, day } = key === 'arafat' ? ARAFAT_DAY : ASHURA_DAY;
  const { year } = toHijriDate(useToday(), useHijriCalendar());
  const event = useCalendarEvents().data?.find(
    ({ hijriMonth, hijriDay }) => hijriMonth === month && hijriDay === day,
  );
  return {
    icon: 'calendar-star',
    title: t(`home.moments.${key}`),
    subtitle: t('home.moments.recommendedFast'),
    onPress: () =>
      event
        ? navigation.navigate('CalendarEvent', {
            id: event.id,
            hijriYear: year,
          })
        : navigation.navigate('Calendar'),
  };
}

function useSoughtMonth(): Record<'nightOfDoubt' | 'monthAnnounced', Content> {
  const navigation = useNavigation();
  const calendar = useHijriCalendar();
  const month = findSoughtMonth(useToday(), calendar);
  if (!month) return { nightOfDoubt: undefined, monthAnnounced: undefined };
  const key = month.month === RAMADAN_MONTH ? 'ramadan' : 'eid';
  const startDate = toGregorianDate({ ...month, day: 1 }, calendar);
  const shared = {
    gradient: 'night',
    onPress: () => navigation.navigate('Calendar'),
  } as const;
  return {
    nightOfDoubt: {
      ...shared,
      icon: 'telescope',
      title: t('home.moments.nightOfDoubt.title'),
      subtitle: t(`home.moments.nightOfDoubt.${key}`),
    },
    monthAnnounced: {
      ...shared,
      icon: 'moon-waning-crescent',
      title: t(`home.moments.monthAnnounced.${key}`),
      subtitle: t('home.moments.monthAnnounced.date', {
        date: formatDay(startDate, WEEKDAY_PATTERN),
      }),
    },
  };
}

/** What each card shows and opens. */
export function useMomentContents(
  nightNumber: number,
): Record<Moment, Content> {
  const navigation = useNavigation();
  const iftar = useKeyedInvocation('iftar');
  const laylatAlQadr = useKeyedInvocation('laylatAlQadr');
  const eid = useKeyedInvocation('eid');
  const reminder = getDailyReminder(
    useGuide().data ?? [],
    toLocalNoon(useToday()),
  );

  /** The calendar describes the day when its invocation is not stored. */
  function openInvocation(keyed: typeof eid): void {
    if (keyed) navigation.navigate('Occasion', keyed.params);
    else navigation.navigate('Calendar');
  }

  return {
    ...useSoughtMonth(),
    iftar: iftar && {
      icon: 'food-apple-outline',
      ...t('home.moments.iftar', { returnObjects: true }),
      onPress: () => openInvocation(iftar),
    },
    lastTenNights: {
      icon: 'star-four-points',
      gradient: 'dawn',
      title: t('home.moments.lastTenNights.title', { nightNumber }),
      subtitle: t('home.moments.lastTenNights.subtitle'),
      onPress: () => openInvocation(laylatAlQadr),
    },
    eid: {
      icon: 'star-crescent',
      gradient: 'dusk',
      ...t('home.moments.eid', { returnObjects: true }),
      onPress: () => openInvocation(eid),
    },
    kahf: {
      icon: 'book-open-page-variant-outline',
      ...t('home.moments.kahf', { returnObjects: true }),
      onPress: () => navigation.navigate('Surah', { surah: KAHF_SURAH }),
    },
    morningInvocations: useDailyInvocations('morning'),
    eveningInvocations: useDailyInvocations('evening'),
    arafatFast: useFastEve('arafat'),
    ashuraFast: useFastEve('ashura'),
    dailyReminder: reminder && {
      icon: 'format-quote-open',
      title: t('guide.dailyReminder'),
      subtitle: reminder.title,
      onPress: () => navigation.navigate('GuideItem', { id: reminder.id }),
    },
  };
}
