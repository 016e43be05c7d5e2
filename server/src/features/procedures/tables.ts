import { integer, jsonb, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { editableColumns } from '../../db/columns.js';

export const PROCEDURES_CACHE_TOPIC = 'procedures';

export const procedureCountry = pgEnum('procedure_country', ['FR', 'BE', 'CH']);

export const procedureSteps = pgTable('procedure_steps', {
  ...editableColumns,
  countryCode: procedureCountry().notNull(),
  position: integer().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  phone: text(),
  otherPhones: jsonb()
    .$type<{ label: string; number: string; isSmsOnly: boolean }[]>()
    .notNull(),
});
