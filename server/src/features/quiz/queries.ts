import { getContentColumns } from '../../db/columns.js';
import type { Database } from '../../db/database.js';
import { groupRows } from '../../db/groupRows.js';
import type { QuizTheme } from './schemas.js';
import { quizQuestions, quizThemes } from './tables.js';

const QUESTIONS_PER_ROUND = 10;

/** Lists the themes that have enough questions for a round, because a score is out of 10. */
export async function listPlayableThemes(db: Database): Promise<QuizTheme[]> {
  const themes = await db
    .select()
    .from(quizThemes)
    .orderBy(quizThemes.position, quizThemes.id);
  const questions = await db
    .select(getContentColumns(quizQuestions))
    .from(quizQuestions)
    .orderBy(quizQuestions.id);
  const questionsByTheme = groupRows(questions, ({ themeId }) => themeId);
  return themes
    .map((theme) => ({
      ...theme,
      questions: (questionsByTheme.get(theme.id) ?? []).map((question) => ({
        theme: theme.id,
        ...question,
      })),
    }))
    .filter((theme) => theme.questions.length >= QUESTIONS_PER_ROUND);
}
