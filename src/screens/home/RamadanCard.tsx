import type { ReactElement, ReactNode } from 'react';
import { CountdownCard } from '../../components/prayer/CountdownCard';
import { isAwaitingAnnouncement } from '../../domain/hijri/announcedMonths';
import type { FastStatus } from '../../domain/home/fastStatus';
import type { PrayerStatus } from '../../domain/prayer/prayerSchedule';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { t } from '../../i18n';
import { formatPrayerTime } from '../../i18n/formatPrayer';
import { FastProgress } from './FastProgress';

interface RamadanCardProps {
  fast: FastStatus;
  status: PrayerStatus;
  timeZone: string;
  children: ReactNode;
}

/** Counts down to the end of suhur, then to iftar, then to Isha. */
export function RamadanCard({
  fast,
  status,
  timeZone,
  children,
}: RamadanCardProps): ReactElement {
  const { nextPrayer, nextPrayerRelativeDay, period } = status;
  const prayerName = t(`prayer.names.${nextPrayer.prayer}`);
  const isFastInDoubt = isAwaitingAnnouncement(
    status.today.date,
    useHijriCalendar(),
  );
  const tomorrowLabel = t(
    isFastInDoubt ? 'home.fast.suhurInDoubt' : 'home.fast.suhurTomorrow',
  );
  const headlines = {
    suhur: {
      label:
        nextPrayerRelativeDay === 'tomorrow'
          ? tomorrowLabel
          : t('home.fast.suhurToday'),
      name: prayerName,
      target: fast.start,
    },
    fasting: {
      label: t('home.fast.iftarLabel'),
      name: t('home.fast.iftar'),
      target: fast.end,
    },
    completed: {
      label: t(`prayer.card.next.${nextPrayerRelativeDay}`),
      name: prayerName,
      target: nextPrayer,
    },
  };
  const isIftarNear = nextPrayer.prayer === 'maghrib';
  const note =
    fast.phase === 'fasting' && !isIftarNear
      ? t('home.fast.nextPrayer', {
          name: prayerName,
          time: formatPrayerTime(nextPrayer, timeZone),
        })
      : undefined;

  return (
    <CountdownCard
      {...headlines[fast.phase]}
      period={isIftarNear ? 'dusk' : period}
      arabicName={t('home.fast.arabicName')}
      note={note}
      status={status}
      timeZone={timeZone}
    >
      <FastProgress fast={fast} timeZone={timeZone} />
      {children}
    </CountdownCard>
  );
}
