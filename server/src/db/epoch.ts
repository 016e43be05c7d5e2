import { sql } from 'drizzle-orm';

/**
 * An SQL value that changes whenever the data may have gone back in time. A restored dump has
 * another database id or other table files, and a restored disk or a promoted replica has another
 * start time. A restart changes it too, so what a client does in response must be idempotent.
 */
export const databaseEpoch = sql<string>`md5(concat_ws(':',
  extract(epoch from pg_postmaster_start_time()),
  (select oid from pg_database where datname = current_database()),
  pg_relation_filenode('users')
))`;
