import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { addJob, type Job } from '../../jobs/job.js';
import { sendMail } from '../../mail/sendMail.js';
import { users } from '../auth/tables.js';
import { sendPushMessage } from '../push/messages.js';
import { questions, type QuestionRow } from './tables.js';

/** A lock screen shows these, so they say nothing of the question. */
const ASKER_MESSAGES: Partial<
  Record<QuestionRow['status'], { title: string; body: string }>
> = {
  answered: {
    title: 'Un savant vous a répondu',
    body: 'Ouvrez Oulfa pour lire la réponse.',
  },
  rejected: {
    title: 'Votre question a été examinée',
    body: 'Ouvrez Oulfa pour lire le message de la rédaction.',
  },
};

const CORRECTION_MESSAGE = {
  title: 'Une réponse a été corrigée',
  body: 'Ouvrez Oulfa pour lire sa nouvelle version.',
};

export const sendAssignmentMailJob: Job<{ questionId: string }> = {
  name: 'sendAssignmentMail',
  async run({ db, config }, { questionId }) {
    const [scholar] = await db
      .select({ email: users.email })
      .from(questions)
      .innerJoin(users, eq(users.id, questions.scholarId))
      .where(
        and(eq(questions.id, questionId), eq(questions.status, 'assigned')),
      );
    if (!scholar) return;
    await sendMail(config, {
      to: scholar.email,
      subject: 'Une question vous est confiée',
      heading: 'Une question attend votre réponse',
      paragraphs: ['La rédaction d’Oulfa vient de vous confier une question.'],
      action: {
        label: 'Lire la question',
        url: `${config.publicUrl}/admin/#/assigned-questions/${questionId}`,
      },
    });
  },
};

function getAskerMessage(previous: QuestionRow, question: QuestionRow) {
  if (question.status !== previous.status) {
    return ASKER_MESSAGES[question.status];
  }
  return question.answer === previous.answer ? undefined : CORRECTION_MESSAGE;
}

/** Mails a newly assigned scholar, and pushes an answer, a correction or a rejection to the asker. */
export async function notifyOfChange(
  transaction: Database,
  previous: QuestionRow,
  question: QuestionRow,
): Promise<void> {
  const { id, scholarId, userId } = question;
  if (scholarId && scholarId !== previous.scholarId) {
    const key = `assignment:${id}`;
    await addJob(
      transaction,
      sendAssignmentMailJob,
      { questionId: id },
      { key },
    );
  }
  const message = getAskerMessage(previous, question);
  if (!message) return;
  await sendPushMessage(transaction, {
    ...message,
    topic: 'questions',
    link: `oulfa://questions/mine/${id}`,
    userId,
  });
}
