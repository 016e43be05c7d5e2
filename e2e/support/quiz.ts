import { readFileSync } from 'node:fs';
import type { QuizQuestion } from '../../src/domain/quiz/quizRound';
import type { Phone } from './createPhone';

const themes = JSON.parse(readFileSync('server/content/quiz.json', 'utf8')) as {
  questions: QuizQuestion[];
}[];
const questions = themes.flatMap((theme) => theme.questions);

/** Answers the question in view, after looking it up in the production content. */
export async function answerQuestion(
  { page }: Phone,
  isCorrect: boolean,
): Promise<void> {
  const prompt = await page
    .getByRole('heading', { name: /[?…]$/ })
    .textContent();
  const question = questions.find((item) => item.prompt === prompt);
  if (!question) throw new Error(`quiz.json has no prompt "${prompt}"`);
  const { options, correctIndex } = question;
  const name = options[(correctIndex + (isCorrect ? 0 : 1)) % options.length];
  await page.getByRole('button', { name, exact: true }).click();
}

/** Answers one question for each of `outcomes`, and moves on after each. */
export async function answerQuestions(
  phone: Phone,
  outcomes: boolean[],
): Promise<void> {
  for (const isCorrect of outcomes) {
    await answerQuestion(phone, isCorrect);
    await phone.pressButton(/Question suivante|Voir le résultat/);
  }
}

export async function playPrayerQuiz(
  phone: Phone,
  correctCount: number,
): Promise<void> {
  await phone.openLink('quiz');
  await phone.pressButton(/^La prière/);
  await answerQuestions(
    phone,
    Array.from({ length: 10 }, (_, index) => index < correctCount),
  );
}
