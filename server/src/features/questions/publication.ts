import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { sortByIds } from '../../db/sortByIds.js';
import { createExcerpt } from '../../http/markdown.js';
import { createPage, type Page } from '../../http/paging.js';
import { invalidateCache } from '../../http/responseCache.js';
import { createLexemes } from './lexemes.js';
import type { PublicAnswer } from './schemas.js';
import { findPublishedIds, type AnswerQuery } from './search.js';
import { publishedAnswers, questions, type QuestionRow } from './tables.js';

const EXCERPT_LENGTH = 160;
/** Only this much Markdown is parsed for an excerpt. */
const EXCERPT_SOURCE_LENGTH = 800;

/** Makes `publishedAnswers` agree with `rows`. Call it in the transaction that wrote them. */
export async function updatePublication(
  transaction: Database,
  rows: QuestionRow[],
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  const { rowCount } = await transaction
    .delete(publishedAnswers)
    .where(inArray(publishedAnswers.id, ids));
  const values = rows.flatMap(({ id, topic, answeredAt, ...row }) =>
    row.isPublic && row.publishedAnswer && answeredAt
      ? {
          id,
          topic,
          answeredAt,
          ...createLexemes(row.publishedText, row.publishedAnswer),
        }
      : [],
  );
  if (values.length > 0) {
    await transaction.insert(publishedAnswers).values(values);
  }
  // No route is cached under this topic: it makes connected devices revalidate their copy.
  if (rowCount || values.length > 0)
    await invalidateCache(transaction, ['publicAnswers']);
}

/** Returns the public ones among `ids`, in that order. Every public response is read here. */
export async function readPublicAnswers(
  db: Database,
  ids: string[],
): Promise<PublicAnswer[]> {
  const rows = await db
    .select({
      id: questions.id,
      topic: questions.topic,
      text: questions.publishedText,
      answer: sql<string>`${questions.publishedAnswer}`,
      status: questions.status,
      isPublic: questions.isPublic,
      scholarTitle: sql<string>`${questions.scholarTitle}`,
      answeredAt: publishedAnswers.answeredAt,
    })
    .from(publishedAnswers)
    .innerJoin(questions, eq(questions.id, publishedAnswers.id))
    .where(
      and(inArray(publishedAnswers.id, ids), eq(questions.isPublic, true)),
    );
  return sortByIds(rows, ids).map((row) => ({
    ...row,
    excerpt: createExcerpt(
      row.answer.slice(0, EXCERPT_SOURCE_LENGTH),
      EXCERPT_LENGTH,
    ),
  }));
}

export async function listPublicAnswers(
  db: Database,
  query: AnswerQuery,
): Promise<Page<PublicAnswer>> {
  const idPage = createPage(await findPublishedIds(db, query), query.page);
  return { ...idPage, items: await readPublicAnswers(db, idPage.items) };
}
