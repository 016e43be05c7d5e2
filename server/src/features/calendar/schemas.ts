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
