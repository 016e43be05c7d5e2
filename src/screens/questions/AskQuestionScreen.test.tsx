import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memory/createFakeServer';
import { createQuestion } from '../../../dev/testing/factories/questions';
import { fillFields, pressButton } from '../../../dev/testing/formActions';
import {
  MEMBER,
  OTHER_MEMBER,
  signInMember,
} from '../../../dev/testing/members';
import {
  advanceTimers,
  enqueueQuestion,
  QUESTION_PAYLOAD,
  QUESTION_TEXT,
  renderMyQuestions,
} from '../../../dev/testing/renderMyQuestions';
import { setDrafts } from '../../store/draftStore';

jest.useFakeTimers();

function listSubmissions({ server }) {
  return server.requests
    .filter(({ route }) => route === 'POST /questions')
    .map(({ body }) => body);
}

async function relaunchForm({ adapters: { storage } }) {
  screen.unmount();
  await renderMyQuestions([], { screen: 'AskQuestion', adapters: { storage } });
}

it('keeps a half-written question when the process dies', async () => {
  const app = await renderMyQuestions([], { screen: 'AskQuestion' });
  await fillFields({ 'Votre question': QUESTION_TEXT });

  await relaunchForm(app);

  expect(screen.getByLabelText('Votre question')).toHaveDisplayValue(
    QUESTION_TEXT,
  );
});

it('drops an abandoned question', async () => {
  const app = await renderMyQuestions([], { screen: 'AskQuestion' });
  await fillFields({ 'Votre question': QUESTION_TEXT });
  await pressButton('Retour');
  await pressButton('Abandonner');

  await relaunchForm(app);

  expect(screen.getByLabelText('Votre question')).toHaveDisplayValue('');
});

it('asks for the notification permission on sending', async () => {
  const { device } = await renderMyQuestions([], {
    screen: 'AskQuestion',
    deviceState: {
      notificationPermission: 'undetermined',
      notificationPromptAnswer: 'granted',
    },
    async arrange(app) {
      await signInMember(app);
      setDrafts(app.services.draftStore, MEMBER.id, {
        'question:new': QUESTION_PAYLOAD,
      });
    },
  });

  await pressButton('Envoyer la question');
  await advanceTimers();

  expect(device.getState().notificationPermission).toBe('granted');
});

it('counts queued questions in the limit', async () => {
  const app = await renderMyQuestions([createQuestion({ status: 'assigned' })]);
  act(() => app.device.setState({ isOnline: false }));
  await enqueueQuestion(app, 'a');
  await enqueueQuestion(app, 'b');

  await pressButton('Poser une question');

  expect(screen.getByText(/déjà 3 questions en cours/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Envoyer la question' }),
  ).toBeDisabled();
});

it.each([
  ['a'.repeat(19), 'Écrivez au moins 20 caractères.'],
  ['🕌'.repeat(1002), 'Votre question a 2 caractères de trop.'],
])('refuses invalid text %# and a missing topic', async (text, message) => {
  const app = await renderMyQuestions([], { screen: 'AskQuestion' });

  await fillFields({ 'Votre question': text });
  await pressButton('Envoyer la question');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('Choisissez un thème.')).toBeOnTheScreen();
  expect(listSubmissions(app)).toEqual([]);
});

it('asks before discarding typed text', async () => {
  await renderMyQuestions([], { screen: 'AskQuestion' });
  await fillFields({ 'Votre question': QUESTION_TEXT });

  await pressButton('Retour');

  expect(screen.getByText(/Abandonner cette question/)).toBeOnTheScreen();
});

it('clears the typed text when another member signs in', async () => {
  const app = await renderMyQuestions([], { screen: 'AskQuestion' });
  await fillFields({ 'Votre question': QUESTION_TEXT });

  await act(() => signInMember(app, OTHER_MEMBER));
  await advanceTimers();

  expect(screen.getByLabelText('Votre question')).toHaveDisplayValue('');
});

it('resends a refused question once, edited and under the same id', async () => {
  const app = await renderMyQuestions();
  const { handlers } = app.server;
  const acceptQuestion = handlers['POST /questions'];
  handlers['POST /questions'] = createErrorResponse(400, 'invalid', 'Refusée.');
  await enqueueQuestion(app);
  handlers['POST /questions'] = acceptQuestion;

  await pressButton(/Refusée/);
  await pressButton('Modifier et renvoyer');
  await fillFields({ 'Votre question': `${QUESTION_TEXT} Merci.` });
  const button = screen.getByRole('button', { name: 'Envoyer la question' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();

  expect(listSubmissions(app).slice(1)).toEqual([
    { ...QUESTION_PAYLOAD, id: 'queued-1', text: `${QUESTION_TEXT} Merci.` },
  ]);
});
