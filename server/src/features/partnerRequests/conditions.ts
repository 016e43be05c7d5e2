import { sql } from 'drizzle-orm';
import { partnerRequests } from './tables.js';

const { status, mailFailure } = partnerRequests;

export const isUnseenRequest = sql`${status} = 'sent'`;

/** An open request whose mail to the partner has failed. */
export const isUndeliveredRequest = sql`(${mailFailure} is not null and ${status} <> 'closed')`;
