import { z } from 'zod';
import type { Context } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { emailSchema } from '../../http/schemas.js';
import { parseInput } from '../../http/validation.js';
import { requestCodeMail } from '../auth/codeMail.js';
import { createInvalidCodeError, redeemCode } from '../auth/codes.js';
import { codeSchema } from '../auth/schemas.js';
import { findUserByEmail } from '../auth/users.js';
import type { Feature } from '../feature.js';
import { getClient, type Client } from '../rateLimits/client.js';
import { deleteAccount } from './deleteAccount.js';
import {
  renderCodePage,
  renderDeletedPage,
  renderEmailPage,
} from './deletionPages.js';

/** Accepts any text, so that a typing mistake gets the form again and not a JSON error. */
const formSchema = z.object({ email: z.string(), code: z.string().optional() });

type DeletionForm = z.output<typeof formSchema>;

/** Returns the next page, or throws an `ApiError` for the current one. */
async function submitForm(
  { db, pool }: Context,
  form: DeletionForm,
  client: Client,
  features: Feature[],
): Promise<string> {
  const email = parseInput(emailSchema, form.email);
  const recipient = { email, purpose: 'account_deletion' } as const;
  if (form.code === undefined) {
    await requestCodeMail({ db, pool }, recipient, client);
    return renderCodePage({ email });
  }

  const code = parseInput(codeSchema, form.code);
  const attempt = { ...recipient, code, client };
  await redeemCode({ db, pool }, attempt, async (transaction, isRepeat) => {
    const user = await findUserByEmail(transaction, email);
    if (isRepeat && !user) return;
    if (isRepeat || user?.role !== 'member') throw createInvalidCodeError();
    await deleteAccount(transaction, user, features);
  });
  return renderDeletedPage();
}

/** The page that the stores require. It uses a mailed code, so it works with a forgotten password. */
export function registerDeletionPageRoutes(
  addRoute: AddRoute,
  features: Feature[],
): void {
  const pageRoute = {
    path: '/account-deletion',
    role: 'visitor',
    produces: 'text/html',
  } as const;

  addRoute({
    ...pageRoute,
    method: 'get',
    summary: 'Render the account deletion form',
    async handle({ config, response }) {
      response.send(renderEmailPage(config.operator, { email: '' }));
    },
  });

  addRoute({
    ...pageRoute,
    method: 'post',
    summary: 'Mail a deletion code, or delete the member when `code` is given',
    body: formSchema,
    isFormBody: true,
    async handle({ body, request, response, ...context }) {
      response.set('Cache-Control', 'no-store');
      try {
        response.send(
          await submitForm(context, body, getClient(request), features),
        );
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const state = { email: body.email, errorMessage: error.message };
        const page =
          body.code === undefined
            ? renderEmailPage(context.config.operator, state)
            : renderCodePage(state);
        response.status(error.status).send(page);
      }
    },
  });
}
