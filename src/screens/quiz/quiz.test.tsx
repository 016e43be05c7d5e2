import { fireEvent, screen } from '@testing-library/react-native';
import { createQuizTheme } from '../../../dev/testing/factories/quiz';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startRound() {
  await renderApp({
    screen: 'Quiz',
    handlers: { 'GET /quiz': { items: [createQuizTheme()] } },
  });
  await pressButton(/La prière/);
}

function answerAllQuestions(correctCount: number) {
  for (let index = 0; index < 10; index += 1) {
    if (index > 0) fireEvent.press(screen.getByText('Question suivante'));
    fireEvent.press(
      screen.getByText(index < correctCount ? 'Juste' : 'Faux A'),
    );
  }
}

it('shows the correct option and the explanation after a wrong answer', async () => {
  await startRound();

  await pressButton('Faux B');

  expect(screen.getByLabelText('Faux B, mauvaise réponse')).toBeOnTheScreen();
  expect(screen.getByLabelText('Juste, bonne réponse')).toBeOnTheScreen();
  expect(screen.getByText('Voici pourquoi.')).toBeOnTheScreen();
});

it('reviews the mistakes under the score', async () => {
  await startRound();
  answerAllQuestions(8);

  await pressButton('Voir le résultat');

  expect(screen.getByText('8/10')).toBeOnTheScreen();
  expect(screen.getAllByText('Votre réponse\u00a0: Faux A')).toHaveLength(2);
});

it('saves one attempt per round, also when the scores are equal', async () => {
  await startRound();
  answerAllQuestions(7);
  await pressButton('Voir le résultat');
  await pressButton('Rejouer');
  answerAllQuestions(7);
  await pressButton('Voir le résultat');

  await pressButton('Terminer');

  expect(screen.getAllByText('7/10')).toHaveLength(2);
});

it('keeps the score when the screen is closed before the result', async () => {
  await startRound();
  answerAllQuestions(6);

  await pressButton('Retour');

  expect(screen.getByText('Record 6/10')).toBeOnTheScreen();
});

it('asks before it discards an unfinished round', async () => {
  await startRound();
  await pressButton('Juste');

  await pressButton('Retour');

  expect(await screen.findByText('Quitter le quiz\u00a0?')).toBeOnTheScreen();
});

it('invites a visitor to sign in from the history', async () => {
  await renderApp({ screen: 'QuizHistory' });

  expect(
    await screen.findByRole('button', { name: 'Se connecter' }),
  ).toBeOnTheScreen();
});
