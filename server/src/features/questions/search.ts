import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { PAGE_SIZE } from '../../http/paging.js';
import { createSearchQueries } from './lexemes.js';
import { publishedAnswers, type QuestionRow } from './tables.js';

const { id, answeredAt, questionLexemes, allLexemes } = publishedAnswers;

export interface AnswerQuery {
  page: number;
  topic?: QuestionRow['topic'];
  q?: string;
}

/**
 * Returns the ids of a page and of the next result. Whole words in the question rank first, then
 * whole words in the answer, then an unfinished last word. Stop words alone filter nothing.
 */
export async function findPublishedIds(
  db: Database,
  { page, topic, q = '' }: AnswerQuery,
): Promise<string[]> {
  const search = createSearchQueries(q);
  const searchCondition = search
    ? sql`(numnode(${search.prefixQuery}) = 0 or ${allLexemes} @@ ${search.prefixQuery})`
    : undefined;
  const relevance = search
    ? [questionLexemes, allLexemes].map((lexemes) =>
        desc(sql`${lexemes} @@ ${search.exactQuery}`),
      )
    : [];
  const rows = await db
    .select({ id })
    .from(publishedAnswers)
    .where(and(searchCondition, topic && eq(publishedAnswers.topic, topic)))
    .orderBy(...relevance, desc(answeredAt), desc(id))
    .limit(PAGE_SIZE + 1)
    .offset((page - 1) * PAGE_SIZE);
  return rows.map((row) => row.id);
}
