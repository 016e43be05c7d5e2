import type { Context } from '../../context.js';
import { addJob, type Job } from '../../jobs/job.js';
import type { MailContent } from '../../mail/renderMail.js';
import { sendMail } from '../../mail/sendMail.js';
import {
  listClientCounters,
  type Client,
  type ClientLimits,
} from '../rateLimits/client.js';
import {
  consumeRateLimits,
  type RateLimit,
  type RateLimitCounter,
} from '../rateLimits/rateLimit.js';
import {
  CODE_LIFETIME_MINUTES,
  issueCode,
  type CodeRecipient,
} from './codes.js';
import { findUserByEmail } from './users.js';

const HOUR_SEC = 60 * 60;

const CLIENT_LIMITS: ClientLimits = {
  name: 'codeMail',
  windowSec: HOUR_SEC,
  maxByDevice: 20,
  maxByIpAddress: 3000,
};

/** The daily limit comes first, so that a refusal names the longer delay. */
const RECIPIENT_LIMITS: RateLimit[] = [
  { name: 'codeMailByDay', maxAttempts: 15, windowSec: 24 * HOUR_SEC },
  { name: 'codeMailByHour', maxAttempts: 5, windowSec: HOUR_SEC },
];

const CODE_NOTE = `Ce code est valable ${CODE_LIFETIME_MINUTES} minutes. Ne le communiquez à personne. Si vous n’avez rien demandé, ignorez ce message.`;

const CODE_MAILS = {
  sign_up: {
    subject: 'Votre code de vérification Oulfa',
    heading: 'Bienvenue sur Oulfa',
    paragraphs: [
      'Saisissez ce code dans l’application pour confirmer votre adresse.',
    ],
  },
  password_reset: {
    subject: 'Votre code pour changer de mot de passe',
    heading: 'Mot de passe oublié',
    paragraphs: ['Saisissez ce code pour choisir un nouveau mot de passe.'],
  },
  account_deletion: {
    subject: 'Votre code pour supprimer votre compte Oulfa',
    heading: 'Suppression de votre compte',
    paragraphs: [
      'Saisissez ce code sur la page de suppression. Votre compte et ses données seront effacés définitivement.',
    ],
  },
};

const EXISTING_ACCOUNT_MAIL: MailContent = {
  subject: 'Vous avez déjà un compte Oulfa',
  heading: 'Vous avez déjà un compte',
  paragraphs: [
    'Une inscription vient d’être demandée avec cette adresse, qui a déjà un compte.',
    'Connectez-vous dans l’application, ou touchez «\u00a0Mot de passe oublié\u00a0» pour en choisir un nouveau.',
  ],
  note: 'Si vous n’avez rien demandé, ignorez ce message. Votre compte n’a pas changé.',
};

/**
 * The job looks the address up, so a request takes the same time for known and unknown addresses.
 * It also generates the code, which is therefore never stored in a job's payload.
 */
export const sendCodeMailJob: Job<CodeRecipient> = {
  name: 'sendCodeMail',
  async run({ db, config }, { email, purpose }) {
    const user = await findUserByEmail(db, email);
    if (purpose === 'password_reset' && !user?.isActive) return;
    if (purpose === 'account_deletion' && user?.role !== 'member') return;
    if (purpose === 'sign_up' && user) {
      return sendMail(config, { to: email, ...EXISTING_ACCOUNT_MAIL });
    }
    const code = await issueCode(db, { email, purpose });
    const content = { ...CODE_MAILS[purpose], code, note: CODE_NOTE };
    await sendMail(config, { to: email, ...content });
  },
};

export async function requestCodeMail(
  { db, pool }: Pick<Context, 'db' | 'pool'>,
  recipient: CodeRecipient,
  client: Client,
): Promise<void> {
  const key = `${recipient.purpose}:${recipient.email}`;
  await consumeRateLimits(pool, [
    ...RECIPIENT_LIMITS.map((limit): RateLimitCounter => [limit, key]),
    ...listClientCounters(CLIENT_LIMITS, client),
  ]);
  await addJob(db, sendCodeMailJob, recipient, { key });
}
