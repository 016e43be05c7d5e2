import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import { createTextSchema } from '../../http/schemas.js';

const MAX_MONTH_DAY_COUNT = 30;

const dayNumberSchema = z.int().min(1).max(MAX_MONTH_DAY_COUNT);

const eventFields = {
  hijriMonth: z.int().min(1).max(12),
  hijriDay: dayNumberSchema,
  dayCount: dayNumberSchema,
  title: createTextSchema(80),
  description: createTextSchema(5000),
};

export const calendarEventSchema = z
  .object({ id: z.uuid(), ...eventFields })
  .meta({ id: 'CalendarEvent' });

export type CalendarEvent = z.infer<typeof calendarEventSchema>;

export const calendarEventInputSchema = z.object({
  ...eventFields,
  dayCount: dayNumberSchema.default(1),
});

export const staffCalendarEventSchema = editableRecordSchema
  .extend(eventFields)
  .meta({ id: 'StaffCalendarEvent' });

export function endsWithinMonth({
  hijriDay,
  dayCount,
}: Pick<CalendarEvent, 'hijriDay' | 'dayCount'>): boolean {
  return hijriDay + dayCount - 1 <= MAX_MONTH_DAY_COUNT;
}

const hijriMonthFields = {
  year: z.int().min(1400).max(1600),
  month: z.int().min(1).max(12),
};

export const calendarDateSchema = z.iso
  .date()
  .refine((value) => value.startsWith('20'), 'Cette date est incorrecte.');

export const monthAnnouncementSchema = z
  .object({ ...hijriMonthFields, startDate: z.iso.date() })
  .meta({ id: 'MonthAnnouncement' });

export const announcementInputSchema = z.object({
  ...hijriMonthFields,
  /** Null withdraws the announcement. */
  startDate: calendarDateSchema.nullable(),
  /** The announced date that the editor's page showed. */
  previousStartDate: calendarDateSchema.nullable().default(null),
  shouldNotify: z.boolean(),
});

export type AnnouncementInput = z.output<typeof announcementInputSchema>;

export const staffHijriMonthSchema = z
  .object({
    ...hijriMonthFields,
    name: z.string(),
    /** The first day that phones show: the announced one, or else the forecast. */
    startDate: z.iso.date(),
    isAnnounced: z.boolean(),
    /** The 29th of the previous month. */
    nightOfDoubt: z.iso.date(),
    /** True from the night of doubt, while the month is not announced. */
    isDue: z.boolean(),
    possibleDates: z.array(z.iso.date()),
    notifiedAt: z.date().nullable(),
    receivedCount: z.int().nullable(),
  })
  .meta({ id: 'StaffHijriMonth' });

export type StaffHijriMonth = z.infer<typeof staffHijriMonthSchema>;
