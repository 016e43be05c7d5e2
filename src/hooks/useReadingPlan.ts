import { useMemo } from 'react';
import {
  getPlanStatus,
  type PlanStatus,
  type ReadingPlan,
} from '../domain/quran/readingPlan';
import { getDeviceDate } from '../domain/time/getDeviceDate';
import {
  listPagesRead,
  READING_PLAN_KEY,
} from '../store/memberRecords/readingPlanRecords';
import { useClockValue } from './useClockValue';
import { useHijriCalendar } from './useHijriCalendar';
import { useRecord, useRecordCollection } from './useMemberRecords';

export interface ActivePlan {
  plan: ReadingPlan;
  status: PlanStatus;
}

/** The current user's plan, as it stands today. */
export function useReadingPlan(): ActivePlan | null {
  const plan = useRecord('readingPlan', READING_PLAN_KEY)?.value;
  const pageRecords = useRecordCollection('pageRead');
  const today = useClockValue(getDeviceDate);
  const calendar = useHijriCalendar();
  return useMemo(() => {
    if (!plan) return null;
    const pagesRead = listPagesRead(pageRecords);
    return { plan, status: getPlanStatus(plan, pagesRead, today, calendar) };
  }, [plan, pageRecords, today, calendar]);
}
