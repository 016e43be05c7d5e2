import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memory/createFakeServer';
import {
  createQuestion,
  createQuestionHandlers,
} from '../../../dev/testing/factories/questions';
import { fillFields, pressButton } from '../../../dev/testing/formActions';
import {
  MEMBER,
  OTHER_MEMBER,
  signInMember,
} from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';
import { setDrafts } from '../../store/draftStore';
import { fonts } from '../../theme';

const TEXT = 'Le jeûne est-il rompu par un oubli ?';
const PAYLOAD = { topic: 'fasting', text: TEXT, isPublic: false };
const ANSWER = {
  status: 'answered',
  answer: 'Dès votre réveil.',
  scholarTitle: 'Imam de la mosquée',
  answeredAt: '2027-01-06T10:00:00.000Z',
};

function advanceTimers() {
  return act(() => jest.advanceTimersByTimeAsync(300));
}

async function renderMine(questions = [], options = {}) {
  const testServices = await renderApp({
    screen: 'Questions',
    params: { tab: 'mine' },
    handlers: createQuestionHandlers(questions),
    arrange: signInMember,
    ...options,
  });
  await advanceTimers();
  return testServices;
}

function renderDetail(question) {
  const params = { id: question.id };
  return renderMine([question], { screen: 'MyQuestion', params });
}

async function enqueue({ services }, id = 'queued-1') {
  await act(() => services.questions.queue.enqueue(id, PAYLOAD));
  await advanceTimers();
}

function listSubmissions({ server }) {
  return server.requests
    .filter(({ route }) => route === 'POST /questions')
    .map(({ body }) => body);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the list', () => {
  it('invites a visitor to sign in', async () => {
    await renderMine([], { arrange: undefined });

    expect(screen.getByText('Interrogez un savant')).toBeOnTheScreen();
  });

  it('prompts a first question with the end of verse 20:114', async () => {
    const verses = Array.from({ length: 114 }, (_, index) => ({
      textAr: `début a b c ${index + 1}`,
    }));
    const handlers = {
      ...createQuestionHandlers([]),
      'GET /quran/surahs/20': { verses },
    };

    await renderMine([], { handlers });

    expect(screen.getByText('Posez votre première question')).toBeOnTheScreen();
    expect(await screen.findByText('a b c 114')).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'En attente'],
    ['assigned', 'Confiée à un savant'],
    ['answered', 'Réponse reçue'],
    ['rejected', 'Non retenue'],
    ['withdrawn', 'Supprimée'],
  ])('labels a question that is %s', async (status, label) => {
    await renderMine([createQuestion({ status })]);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('shows once a queued question that the server already holds', async () => {
    const app = await renderMine([createQuestion({ id: 'a', text: TEXT })]);
    delete app.server.handlers['POST /questions'];

    await enqueue(app, 'a');

    expect(screen.getAllByText(TEXT)).toHaveLength(1);
  });

  it('keeps a sent question after an offline restart', async () => {
    const app = await renderMine();
    delete app.server.handlers['GET /questions'];
    await enqueue(app);
    screen.unmount();

    await renderMine([], {
      adapters: { storage: app.adapters.storage },
      deviceState: { isOnline: false },
    });

    expect(screen.getByText('En attente')).toBeOnTheScreen();
  });

  it('shows nothing of the previous member to the next', async () => {
    const app = await renderMine([createQuestion()]);
    act(() => app.device.setState({ isOnline: false }));
    await enqueue(app);

    await act(() => signInMember(app, OTHER_MEMBER));
    await advanceTimers();

    expect(screen.queryByText(/prière oubliée|rompu/)).toBeNull();
  });
});

describe('the detail', () => {
  it('shows the answer and the title of the scholar', async () => {
    await renderDetail(createQuestion(ANSWER));

    expect(screen.getByText(ANSWER.answer)).toBeOnTheScreen();
    expect(screen.getByText(ANSWER.scholarTitle)).toBeOnTheScreen();
  });

  it('sets an Arabic paragraph of the answer in the Quran font', async () => {
    await renderDetail(createQuestion({ ...ANSWER, answer: 'Oui.\n\n> صلاة' }));

    expect(screen.getByText('صلاة')).toHaveStyle({ fontFamily: fonts.quran });
  });

  it('shows the reason of a rejection', async () => {
    const rejectionReason = 'Consultez un notaire.';

    await renderDetail(createQuestion({ status: 'rejected', rejectionReason }));

    expect(screen.getByText(rejectionReason)).toBeOnTheScreen();
  });

  it.each(['assigned', 'answered', 'rejected'])(
    'offers no deletion of a question that is %s',
    async (status) => {
      await renderDetail(createQuestion({ status }));

      expect(screen.getByText(/prière oubliée/)).toBeOnTheScreen();
      expect(screen.queryByText('Supprimer la question')).toBeNull();
    },
  );

  it('explains a deletion that came after the assignment', async () => {
    const { server } = await renderDetail(createQuestion());
    const refusal = createErrorResponse(
      409,
      'question_not_pending',
      'Trop tard.',
    );
    server.handlers['DELETE /questions/question-1'] = refusal;

    await pressButton('Supprimer la question');
    await pressButton('Supprimer');

    expect(await screen.findByText('Trop tard.')).toBeOnTheScreen();
  });
});

describe('an unread answer', () => {
  it('marks the two tabs and its row', async () => {
    await renderMine([createQuestion(ANSWER), createQuestion({ id: 'b' })]);

    expect(
      screen.getAllByRole('tab', { name: /1 réponse à lire/ }),
    ).toHaveLength(2);
    expect(screen.getAllByText('Nouveau')).toHaveLength(1);
  });

  it('is read once it is opened', async () => {
    await renderDetail(createQuestion(ANSWER));

    expect(screen.queryByRole('tab', { name: /à lire/ })).toBeNull();
  });

  it('is unread again after a correction', async () => {
    const questions = [createQuestion(ANSWER)];
    const { services } = await renderMine(questions);
    await pressButton(/prière oubliée/);
    await pressButton('Retour');
    questions[0] = createQuestion({ ...ANSWER, answer: 'Corrigée.' });

    await act(services.content.revalidate);

    expect(await screen.findByText('Nouveau')).toBeOnTheScreen();
  });
});

describe('the Ask form', () => {
  async function relaunchForm({ adapters: { storage } }) {
    screen.unmount();
    await renderMine([], { screen: 'AskQuestion', adapters: { storage } });
  }

  it('keeps a half-written question when the process dies', async () => {
    const app = await renderMine([], { screen: 'AskQuestion' });
    await fillFields({ 'Votre question': TEXT });

    await relaunchForm(app);

    expect(screen.getByLabelText('Votre question')).toHaveDisplayValue(TEXT);
  });

  it('drops an abandoned question', async () => {
    const app = await renderMine([], { screen: 'AskQuestion' });
    await fillFields({ 'Votre question': TEXT });
    await pressButton('Retour');
    await pressButton('Abandonner');

    await relaunchForm(app);

    expect(screen.getByLabelText('Votre question')).toHaveDisplayValue('');
  });

  it('asks for the notification permission on sending', async () => {
    const { device } = await renderMine([], {
      screen: 'AskQuestion',
      deviceState: {
        notificationPermission: 'undetermined',
        notificationPromptAnswer: 'granted',
      },
      async arrange(app) {
        await signInMember(app);
        setDrafts(app.services.draftStore, MEMBER.id, {
          'question:new': PAYLOAD,
        });
      },
    });

    await pressButton('Envoyer la question');
    await advanceTimers();

    expect(device.getState().notificationPermission).toBe('granted');
  });

  it('counts queued questions in the limit', async () => {
    const app = await renderMine([createQuestion({ status: 'assigned' })]);
    act(() => app.device.setState({ isOnline: false }));
    await enqueue(app, 'a');
    await enqueue(app, 'b');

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
    const app = await renderMine([], { screen: 'AskQuestion' });

    await fillFields({ 'Votre question': text });
    await pressButton('Envoyer la question');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Choisissez un thème.')).toBeOnTheScreen();
    expect(listSubmissions(app)).toEqual([]);
  });

  it('asks before discarding typed text', async () => {
    await renderMine([], { screen: 'AskQuestion' });
    await fillFields({ 'Votre question': TEXT });

    await pressButton('Retour');

    expect(screen.getByText(/Abandonner cette question/)).toBeOnTheScreen();
  });

  it('clears the typed text when another member signs in', async () => {
    const app = await renderMine([], { screen: 'AskQuestion' });
    await fillFields({ 'Votre question': TEXT });

    await act(() => signInMember(app, OTHER_MEMBER));
    await advanceTimers();

    expect(screen.getByLabelText('Votre question')).toHaveDisplayValue('');
  });

  it('resends a refused question once, edited and under the same id', async () => {
    const app = await renderMine();
    const { handlers } = app.server;
    const acceptQuestion = handlers['POST /questions'];
    handlers['POST /questions'] = createErrorResponse(
      400,
      'invalid',
      'Refusée.',
    );
    await enqueue(app);
    handlers['POST /questions'] = acceptQuestion;

    await pressButton(/Refusée/);
    await pressButton('Modifier et renvoyer');
    await fillFields({ 'Votre question': `${TEXT} Merci.` });
    const button = screen.getByRole('button', { name: 'Envoyer la question' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();

    expect(listSubmissions(app).slice(1)).toEqual([
      { ...PAYLOAD, id: 'queued-1', text: `${TEXT} Merci.` },
    ]);
  });
});
