import { useState } from 'react';
import { PAGE_COUNT } from '../../domain/quran/divisions';
import {
  listPlanChoices,
  parseEndDate,
  type PlanChoice,
} from '../../domain/quran/planChoices';
import { parseOrdinal } from '../../domain/quran/verseId';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import type { IsoDate } from '../../domain/time/isoDate';
import { formatTypedDate } from '../../domain/time/typedDate';
import { useClockValue } from '../../hooks/useClockValue';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import type { ActivePlan } from '../../hooks/useReadingPlan';
import { useServices } from '../../hooks/useServices';
import {
  savePageRead,
  saveReadingPlan,
} from '../../store/memberRecords/readingPlanRecords';

interface PlanFormValues {
  choiceName: PlanChoice['name'] | 'date';
  endDateText: string;
  nextPageText: string;
}

export interface PlanForm {
  values: PlanFormValues;
  setValues: (values: Partial<PlanFormValues>) => void;
  today: IsoDate;
  choices: PlanChoice[];
  /** Null while its text is invalid. */
  typedEndDate: IsoDate | null;
  nextPage: number | null;
  /** Returns false, and saves nothing, if a field is invalid. */
  save: () => boolean;
}

/** Creates a plan, or changes the end date and the position of `current`. */
export function usePlanForm(current: ActivePlan | null): PlanForm {
  const { memberRecords } = useServices();
  const today = useClockValue(getDeviceDate);
  const calendar = useHijriCalendar();
  const ramadanYear =
    current?.status.phase === 'late' ? null : current?.plan.ramadanYear;
  const choices = listPlanChoices(today, calendar, ramadanYear ?? undefined);
  const hasEndDate = current && current.status.phase !== 'late' && !ramadanYear;
  // A field that was not edited follows the plan, which another device may advance.
  const [edits, setEdits] = useState<Partial<PlanFormValues>>({});
  const values: PlanFormValues = {
    choiceName: hasEndDate ? 'date' : (choices[0]?.name ?? 'date'),
    endDateText: hasEndDate ? formatTypedDate(current.status.endDate) : '',
    nextPageText: String((current?.status.readPageCount ?? 0) + 1),
    ...edits,
  };
  const typedEndDate = parseEndDate(values.endDateText, today);
  const nextPage = parseOrdinal(values.nextPageText, PAGE_COUNT);

  function save(): boolean {
    const choice = choices.find(({ name }) => name === values.choiceName);
    const endDate = choice?.endDate ?? typedEndDate;
    if (!endDate || !nextPage) return false;
    const readPageCount = nextPage - 1;
    const currentPageCount = current?.status.readPageCount ?? 0;
    // Only a new plan can be behind the pages that were already read.
    const isSamePlan = current !== null && readPageCount >= currentPageCount;
    // The count of days goes on, unless a new duration was chosen.
    const keepsStart = current !== null && (!choice || choice.ramadanYear);
    saveReadingPlan(memberRecords, {
      id: isSamePlan ? current.plan.id : undefined,
      startDate:
        keepsStart && current.status.startDate < today
          ? current.status.startDate
          : today,
      endDate,
      ramadanYear: choice?.ramadanYear ?? null,
      initialPageCount: isSamePlan
        ? current.plan.initialPageCount
        : readPageCount,
    });
    if (isSamePlan && readPageCount > currentPageCount) {
      savePageRead(memberRecords, readPageCount, today);
    }
    return true;
  }

  return {
    values,
    setValues: (changes) => setEdits({ ...edits, ...changes }),
    today,
    choices,
    typedEndDate,
    nextPage,
    save,
  };
}
