import { useMemo, type ReactElement } from 'react';
import {
  chooseMoment,
  getLiturgicalDate,
  type Moment,
} from '../../domain/home/chooseMoment';
import { calculatePrayerTimes } from '../../domain/prayer/calculatePrayerTimes';
import { useClockValue } from '../../hooks/useClockValue';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { usePrayerParameters, useToday } from '../../hooks/usePrayerTimes';
import { MomentRow } from './MomentRow';
import { useMomentContents } from './useMomentContents';

export function MomentCard(): ReactElement | null {
  const today = useToday();
  const calendar = useHijriCalendar();
  const parameters = usePrayerParameters();
  const times = useMemo(
    () => parameters && calculatePrayerTimes({ ...parameters, date: today }),
    [parameters, today],
  );
  const nightNumber = useClockValue(
    (now) => getLiturgicalDate({ now, today, times, calendar }).day,
  );
  const contents = useMomentContents(nightNumber);
  const excluded = (Object.keys(contents) as Moment[]).filter(
    (key) => !contents[key],
  );
  const moment = useClockValue((now) =>
    chooseMoment({ now, today, times, calendar }, excluded),
  );
  const content = moment && contents[moment];
  return content ? <MomentRow {...content} /> : null;
}
