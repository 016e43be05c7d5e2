import { escapeHtml } from '../http/htmlPage.js';

/** Every field is plain French text, which the HTML part escapes. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Labelled values, such as the fields of a form. */
  details?: { label: string; value: string }[];
  /** A one-time code, shown large. */
  code?: string;
  action?: { label: string; url: string };
  /** Small print after the code or the action. */
  note?: string;
}

const SIGNATURE = 'L’équipe Oulfa';

function renderText(content: MailContent): string {
  const { heading, paragraphs, details = [], code, action, note } = content;
  return [
    heading,
    ...paragraphs,
    details.map(({ label, value }) => `${label}\u00a0: ${value}`).join('\n'),
    code,
    action && `${action.label}\u00a0:\n${action.url}`,
    note,
    SIGNATURE,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function renderParagraph(text: string, style = ''): string {
  const html = escapeHtml(text).replace(/\r?\n/g, '<br>');
  return `<p style="margin:0 0 16px;${style}">${html}</p>`;
}

// Mail clients ignore style sheets, hence the inline styles.
function renderHtml(content: MailContent): string {
  const { heading, paragraphs, details = [], code, action, note } = content;
  const blocks = [
    `<h1 style="margin:0 0 16px;font-size:22px;line-height:30px">${escapeHtml(heading)}</h1>`,
    ...paragraphs.map((paragraph) => renderParagraph(paragraph)),
    ...details.flatMap(({ label, value }) => [
      renderParagraph(label, 'margin:0;color:#55635C;font-size:13px'),
      renderParagraph(value),
    ]),
    code &&
      renderParagraph(
        code,
        'padding:18px;border-radius:16px;background:#E9F3EE;color:#16302A;font-size:32px;font-weight:600;letter-spacing:8px;text-align:center',
      ),
    action &&
      `<a href="${escapeHtml(action.url)}" style="display:block;margin:0 0 16px;padding:13px;border-radius:16px;background:#2E6F59;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(action.label)}</a>`,
    note && renderParagraph(note, 'color:#55635C;font-size:13px'),
    renderParagraph(SIGNATURE, 'margin:0;color:#7A5F2A'),
  ];
  return `<!doctype html>
<html lang="fr">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeHtml(content.subject)}</title></head>
<body style="margin:0;padding:24px 16px;background:#F7F3E9;color:#1B2622;font:16px/25px system-ui,sans-serif">
<div style="max-width:520px;margin:auto;border:1px solid #E6E2D4;border-radius:20px;background:#FFFDF8;overflow:hidden;overflow-wrap:anywhere">
<div style="padding:18px 24px;background:#16302A;color:#F5E6B0;font-size:20px;font-weight:600">Oulfa</div>
<div style="padding:24px">
${blocks.filter(Boolean).join('\n')}
</div>
</div>
</body>
</html>`;
}

export function renderMail(content: MailContent): {
  text: string;
  html: string;
} {
  return { text: renderText(content), html: renderHtml(content) };
}
