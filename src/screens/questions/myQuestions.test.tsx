import { act, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memory/createFakeServer';
import {
  createQuestion,
  createQuestionHandlers,
} from '../../../dev/testing/factories/questions';
import { pressButton } from '../../../dev/testing/formActions';
import { OTHER_MEMBER, signInMember } from '../../../dev/testing/members';
import {
  advanceTimers,
  enqueueQuestion,
  QUESTION_TEXT,
  renderMyQuestions,
} from '../../../dev/testing/renderMyQuestions';
import { fonts } from '../../theme';

const ANSWER = {
  status: 'answered',
  answer: 'Dès votre réveil.',
  scholarTitle: 'Imam de la mosquée',
  answeredAt: '2027-01-06T10:00:00.000Z',
};

function renderDetail(question) {
  const params = { id: question.id };
  return renderMyQuestions([question], { screen: 'MyQuestion', params });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the list', () => {
  it('invites a visitor to sign in', async () => {
    await renderMyQuestions([], { arrange: undefined });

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

    await renderMyQuestions([], { handlers });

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
    await renderMyQuestions([createQuestion({ status })]);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('shows once a queued question that the server already holds', async () => {
    const app = await renderMyQuestions([
      createQuestion({ id: 'a', text: QUESTION_TEXT }),
    ]);
    delete app.server.handlers['POST /questions'];

    await enqueueQuestion(app, 'a');

    expect(screen.getAllByText(QUESTION_TEXT)).toHaveLength(1);
  });

  it('keeps a sent question after an offline restart', async () => {
    const app = await renderMyQuestions();
    delete app.server.handlers['GET /questions'];
    await enqueueQuestion(app);
    screen.unmount();

    await renderMyQuestions([], {
      adapters: { storage: app.adapters.storage },
      deviceState: { isOnline: false },
    });

    expect(screen.getByText('En attente')).toBeOnTheScreen();
  });

  it('shows nothing of the previous member to the next', async () => {
    const app = await renderMyQuestions([createQuestion()]);
    act(() => app.device.setState({ isOnline: false }));
    await enqueueQuestion(app);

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
    await renderMyQuestions([
      createQuestion(ANSWER),
      createQuestion({ id: 'b' }),
    ]);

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
    const { services } = await renderMyQuestions(questions);
    await pressButton(/prière oubliée/);
    await pressButton('Retour');
    questions[0] = createQuestion({ ...ANSWER, answer: 'Corrigée.' });

    await act(services.content.revalidate);

    expect(await screen.findByText('Nouveau')).toBeOnTheScreen();
  });
});
