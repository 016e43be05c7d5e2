import type { Database } from './database.js';

/**
 * Keeps one prepared statement per database, for a query that most requests run.
 * Building its SQL and planning it would otherwise cost more than running it.
 */
export function prepareOnce<Statement>(
  prepareStatement: (db: Database) => Statement,
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? prepareStatement(db);
    statements.set(db, statement);
    return statement;
  };
}
