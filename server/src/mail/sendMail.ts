import { createTransport } from 'nodemailer';
import { isLoopbackUrl, type Config } from '../config.js';
import { renderMail, type MailContent } from './renderMail.js';

export interface Mail extends MailContent {
  to: string;
  replyTo?: string;
}

const SMTP_TIMEOUT_MS = 20_000;

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** The SMTP server has refused the recipient or the message for good, so a retry is useless. */
export class MailRefusedError extends Error {}

const MESSAGE_COMMANDS = ['RCPT TO', 'DATA'];

/** An SMTP response can quote the recipient, and a job's error is logged and stored. */
function throwWithoutResponse(error: SmtpError): never {
  const { code, command = '', responseCode = 0 } = error;
  if (!error.response && code !== 'EENVELOPE') throw error;
  const message = `SMTP command ${command} failed with ${code} (status ${responseCode})`;
  const isRefused = responseCode >= 500 && MESSAGE_COMMANDS.includes(command);
  throw isRefused ? new MailRefusedError(message) : new Error(message);
}

/**
 * Rejects when the SMTP server is down. Call it from a job, which is then retried.
 * The job's payload should hold ids only, because it stays in the database until the job succeeds.
 */
export async function sendMail(config: Config, mail: Mail): Promise<void> {
  const transport = createTransport({
    url: config.smtpUrl,
    requireTLS: !isLoopbackUrl(config.smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport
    .sendMail({
      from: config.mailFrom,
      // An address object is not parsed as a list of recipients.
      to: { name: '', address: mail.to },
      replyTo: mail.replyTo ? { name: '', address: mail.replyTo } : undefined,
      subject: mail.subject,
      ...renderMail(mail),
    })
    .catch(throwWithoutResponse);
}
