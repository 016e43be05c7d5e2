import type { Database } from '../../db/database.js';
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
    .select()
    .from(quizQuestions)
    .orderBy(quizQuestions.id);
  return themes
    .map((theme) => ({
      ...theme,
      questions: questions
        .filter(({ themeId }) => themeId === theme.id)
        .map((question) => ({ ...question, theme: theme.id })),
    }))
    .filter((theme) => theme.questions.length >= QUESTIONS_PER_ROUND);
}
