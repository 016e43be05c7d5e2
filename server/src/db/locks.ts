import { sql } from 'drizzle-orm';
import type { Database } from './database.js';

/** Waits for the lock called `name`, across processes, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: Database,
  name: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${name}))`,
  );
}
