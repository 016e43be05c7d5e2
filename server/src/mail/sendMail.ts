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

/** An SMTP reply can quote the recipient, and a job's error is logged and stored. */
function throwWithoutReply(error: SmtpError): never {
  if (!error.response && error.code !== 'EENVELOPE') throw error;
  throw new Error(
    `SMTP command ${error.command} failed with ${error.code} (status ${error.responseCode})`,
  );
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
    .catch(throwWithoutReply);
}
