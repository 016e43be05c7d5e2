import type {
  PublicAnswer,
  Question,
} from '../../../src/services/queries/questionQueries';
import type { FakeRequest, FakeServer } from '../../memory/createFakeServer';

export function createQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: 'question-1',
    userId: 'member-1',
    topic: 'prayer',
    text: 'Comment rattraper une prière oubliée ?',
    status: 'pending',
    isPublic: false,
    answer: null,
    scholarTitle: null,
    rejectionReason: null,
    createdAt: '2027-01-05T10:00:00.000Z',
    answeredAt: null,
    ...overrides,
  };
}

export function createPublicAnswer(
  overrides: Partial<PublicAnswer> = {},
): PublicAnswer {
  return {
    id: 'answer-1',
    topic: 'prayer',
    text: 'Peut-on faire la prière assis ?',
    answer: 'Oui, en cas de maladie.',
    status: 'answered',
    isPublic: true,
    excerpt: 'Oui…',
    scholarTitle: 'Imam',
    answeredAt: '2027-01-06T10:00:00.000Z',
    ...overrides,
  };
}

/** The member's routes. A submission is added to `questions`, which the test may also change. */
export function createQuestionHandlers(
  questions: Question[],
): FakeServer['handlers'] {
  return {
    'GET /questions': () => ({ items: [...questions] }),
    'POST /questions': ({ body }: FakeRequest) => {
      const question = createQuestion(body as Partial<Question>);
      questions.unshift(question);
      return question;
    },
  };
}
