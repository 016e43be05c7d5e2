import {
  boolean,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { editableColumns } from '../../db/columns.js';
import { media } from '../media/tables.js';
import { procedureCountry } from '../procedures/tables.js';

export const PARTNERS_CACHE_TOPIC = 'partners';

export const partnerKind = pgEnum('partner_kind', [
  'food_aid',
  'funeral',
  'proxy_pilgrimage',
  'design',
  'translation',
]);

export const partners = pgTable('partners', {
  ...editableColumns,
  position: integer().notNull(),
  kind: partnerKind().notNull(),
  /** The country whose death procedures lead to this partner, when `kind` is `funeral`. */
  countryCode: procedureCountry().notNull().default('FR'),
  name: text().notNull(),
  summary: text().notNull(),
  description: text().notNull(),
  services: jsonb().$type<string[]>().notNull(),
  /** Receives the requests, and is shown in the app. */
  email: text().notNull(),
  phone: text(),
  websiteUrl: text(),
  logoId: uuid().references(() => media.id),
  isPublished: boolean().notNull(),
});

export type PartnerRow = typeof partners.$inferSelect;
