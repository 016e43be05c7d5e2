import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { createSearchQueries } from './lexemes.js';
import { publishedAnswers, type QuestionRow } from './tables.js';

/** A condition that matches fewer than one recent row in this many is left to the GIN index. */
const SCANNED_ROWS_PER_RESULT = 25;

const { id, answeredAt, questionLexemes, allLexemes } = publishedAnswers;
const newestFirst = [desc(answeredAt), desc(id)];

interface SearchScope {
  topicCondition: SQL | undefined;
  limit: number;
}

async function findNewestIds(
  db: Database,
  { topicCondition, limit }: SearchScope,
): Promise<string[]> {
  const rows = await db
    .select({ id })
    .from(publishedAnswers)
    .where(topicCondition)
    .orderBy(...newestFirst)
    .limit(limit);
  return rows.map((row) => row.id);
}

/**
 * Common words fill `limit` within the newest rows, and rare words have few rows to sort.
 * `all_matches` is read only when `recent_matches` is short of `limit`.
 * Left to choose, the planner scans the whole table for common words that never occur together.
 */
async function findNewestMatches(
  db: Database,
  condition: SQL,
  { topicCondition, limit }: SearchScope,
): Promise<string[]> {
  const order = sql`order by answered_at desc, id desc limit ${limit}`;
  const recentRows = db
    .select({ id, answeredAt, isMatch: condition.as('is_match') })
    .from(publishedAnswers)
    .where(topicCondition)
    .orderBy(...newestFirst)
    .limit(limit * SCANNED_ROWS_PER_RESULT);
  const matchingRows = db
    .select({ id, answeredAt })
    .from(publishedAnswers)
    .where(
      and(
        condition,
        topicCondition,
        sql`(select count(*) from recent_matches) < ${limit}`,
      ),
    );
  const { rows } = await db.execute<{ id: string }>(sql`
    with recent_matches as (select id, answered_at from ${recentRows} as recent where is_match ${order}),
      all_matches as materialized ${matchingRows}
    select id from (table recent_matches union table all_matches) as matches ${order}`);
  return rows.map((row) => row.id);
}

/** Matches in the question come before those that need the answer. */
async function findRankedMatches(
  db: Database,
  query: SQL,
  scope: SearchScope,
): Promise<string[]> {
  // The subquery hides the words from the planner, which then always takes the GIN index.
  const anywhere = sql`${allLexemes} @@ (select ${query})`;
  const inQuestion = sql`${questionLexemes} @@ (select ${query})`;
  const [questionIds, otherIds] = await Promise.all([
    findNewestMatches(db, inQuestion, scope),
    findNewestMatches(db, anywhere, scope),
  ]);
  return [...new Set([...questionIds, ...otherIds])].slice(0, scope.limit);
}

async function isEmptyQuery(db: Database, query: SQL): Promise<boolean> {
  const { rows } = await db.execute<{ count: number }>(
    sql`select numnode(${query}) as count`,
  );
  return rows[0]?.count === 0;
}

export interface AnswerFilter {
  topic?: QuestionRow['topic'];
  q?: string;
}

/** Returns the ids of the first `limit` results. A search with only stop words filters nothing. */
export async function findPublishedIds(
  db: Database,
  { topic, q }: AnswerFilter,
  limit: number,
): Promise<string[]> {
  const topicCondition = topic && eq(publishedAnswers.topic, topic);
  const scope = { topicCondition, limit };
  if (!q) return findNewestIds(db, scope);

  const { exactQuery, prefixQuery } = createSearchQueries(q);
  const exactIds = await findRankedMatches(db, exactQuery, scope);
  if (exactIds.length > 0) return exactIds;
  return (await isEmptyQuery(db, exactQuery))
    ? findNewestIds(db, scope)
    : findRankedMatches(db, prefixQuery, scope);
}
