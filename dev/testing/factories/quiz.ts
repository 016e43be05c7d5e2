import type { QuizTheme } from '../../../src/services/queries/quizQueries';

/** In each question, the correct option is `Juste`. */
export function createQuizTheme(): QuizTheme {
  return {
    id: 'theme-1',
    title: 'La prière',
    description: 'Horaires et gestes',
    icon: 'mosque',
    questions: Array.from({ length: 12 }, (_, index) => ({
      id: `question-${index}`,
      theme: 'theme-1',
      prompt: `Énoncé ${index}`,
      options: ['Juste', 'Faux A', 'Faux B', 'Faux C'],
      correctIndex: 0,
      explanation: 'Voici pourquoi.',
    })),
  };
}
