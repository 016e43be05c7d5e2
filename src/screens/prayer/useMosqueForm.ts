import { useMemo, useState } from 'react';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import {
  fitTimetable,
  parseObservedTimes,
  type FittedParameters,
  type TimetableFit,
} from '../../domain/prayer/fitPrayerParameters';
import { parseFridayTime } from '../../domain/prayer/mosqueForm';
import { DAILY_PRAYERS, type DailyPrayer } from '../../domain/prayer/prayer';
import {
  isClockTimeComplete,
  parseClockTime,
} from '../../domain/time/clockTime';
import type { IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';

export type MosqueField = DailyPrayer | 'friday';

export interface MosqueProblem {
  /** Null when no single time is at fault. */
  prayer: DailyPrayer | null;
  message: string;
  isBlocking: boolean;
}

export interface MosqueForm {
  inputs: Record<MosqueField, string>;
  setInput: (field: MosqueField, value: string) => void;
  setFocus: (field: MosqueField, isFocused: boolean) => void;
  isDirty: boolean;
  fittedParameters: FittedParameters | null;
  problem: MosqueProblem | null;
  fridayError: string | undefined;
  /** Returns what to store, or null after making the errors visible. The Friday time can be stored alone. */
  submit: () => {
    fittedParameters: FittedParameters | null;
    fridayTime: string | null;
  } | null;
}

const EMPTY_TIMES = { fajr: '', dhuhr: '', asr: '', maghrib: '', isha: '' };

function describeFitProblem({
  parameters,
  suspectTime,
}: TimetableFit): MosqueProblem | null {
  if (!suspectTime) {
    return parameters
      ? null
      : { prayer: null, message: t('mosque.errors.noMatch'), isBlocking: true };
  }
  const { prayer, deviationMinutes } = suspectTime;
  const message = t(
    deviationMinutes > 0 ? 'mosque.errors.late' : 'mosque.errors.early',
    {
      name: t(`prayer.names.${prayer}`),
      duration: formatDuration(Math.abs(deviationMinutes) * 60),
    },
  );
  return { prayer, message, isBlocking: parameters === null };
}

export function useMosqueForm(
  parameters: PrayerParameters,
  date: IsoDate,
): MosqueForm {
  const [initialFridayTime] = useState(parameters.fridayTime ?? '');
  const [inputs, setInputs] = useState({
    ...EMPTY_TIMES,
    friday: initialFridayTime,
  });
  const [focusedField, setFocusedField] = useState<MosqueField | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { fajr, dhuhr, asr, maghrib, isha, friday } = inputs;
  const fit = useMemo(() => {
    const observedTimes = parseObservedTimes({
      fajr,
      dhuhr,
      asr,
      maghrib,
      isha,
    });
    return (
      observedTimes && fitTimetable({ ...parameters, date, observedTimes })
    );
  }, [fajr, dhuhr, asr, maghrib, isha, parameters, date]);

  const hasTimes = DAILY_PRAYERS.some((prayer) => inputs[prayer] !== '');
  const isDirty = hasTimes || friday !== initialFridayTime;
  const isFridayValid =
    friday.trim() === '' || parseFridayTime(friday) !== null;

  /** A field that is still being typed shows no error. */
  function isBeingTyped(field: MosqueField): boolean {
    return (
      !isSubmitted &&
      field === focusedField &&
      !isClockTimeComplete(inputs[field])
    );
  }

  function findProblem(): MosqueProblem | null {
    if (fit)
      return DAILY_PRAYERS.some(isBeingTyped) ? null : describeFitProblem(fit);
    const areTimesRequired = isSubmitted && (hasTimes || !isDirty);
    const prayer = DAILY_PRAYERS.find((field) =>
      inputs[field] === ''
        ? areTimesRequired
        : !isBeingTyped(field) && parseClockTime(inputs[field]) === null,
    );
    if (!prayer) return null;
    const reason = inputs[prayer] === '' ? 'missing' : 'malformed';
    const message = t(`mosque.errors.${reason}`, {
      name: t(`prayer.names.${prayer}`),
    });
    return { prayer, message, isBlocking: true };
  }

  const fittedParameters = fit?.parameters ?? null;
  return {
    inputs,
    setInput(field, value) {
      setIsSubmitted(false);
      setInputs((current) => ({ ...current, [field]: value }));
    },
    setFocus(field, isFocused) {
      if (isFocused) setFocusedField(field);
      // The next field's focus event can precede this field's blur event.
      else setFocusedField((current) => (current === field ? null : current));
    },
    isDirty,
    fittedParameters,
    problem: findProblem(),
    fridayError:
      isFridayValid || isBeingTyped('friday')
        ? undefined
        : t('mosque.errors.friday'),
    submit() {
      setIsSubmitted(true);
      const isValid =
        isFridayValid && (hasTimes ? fittedParameters !== null : isDirty);
      return isValid
        ? { fittedParameters, fridayTime: parseFridayTime(friday) }
        : null;
    },
  };
}
