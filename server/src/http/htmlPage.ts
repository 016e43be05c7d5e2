import MarkdownIt from 'markdown-it';

export const { escapeHtml } = new MarkdownIt().utils;

const STYLES = `
*{box-sizing:border-box}
body{margin:0;background:#F7F3E9;color:#1B2622;font:16px/1.6 system-ui,sans-serif}
header,main{max-width:600px;margin:auto;padding:16px}
header{display:flex;gap:10px;align-items:center;padding:24px 16px 4px;color:#2E6F59;font-size:22px;font-weight:600}
article{padding:24px;border:1px solid #E6E2D4;border-radius:20px;background:#FFFDF8;overflow:hidden;overflow-wrap:anywhere}
h1{margin:4px 0 12px;font-size:24px;line-height:1.3}
h2{margin:24px 0 4px;font-size:18px}
a{color:#2E6F59}
.cover{display:block;width:calc(100% + 48px);margin:-24px -24px 20px;aspect-ratio:16/9;object-fit:cover}
.caption{margin:0;color:#7A5F2A;font-size:14px}
.button{display:block;margin-top:20px;padding:13px;border-radius:16px;background:#2E6F59;color:#FFFDF8;font-weight:600;text-align:center;text-decoration:none}
button.button{width:100%;border:0;font-family:inherit;font-size:inherit;line-height:inherit;cursor:pointer}
.button:active{opacity:.85}
.button.danger{background:#B3392F}
.button.secondary{margin-top:12px;background:#E9F3EE;color:#21463C}
h3{margin:20px 0 0;font-size:16px}
p,ul{margin:8px 0}
ul{padding-left:20px}
li{margin:4px 0}
label{display:block;margin:20px 0 6px;font-weight:600}
input{width:100%;padding:12px 14px;border:1px solid #7C8781;border-radius:12px;background:#FFF;color:inherit;font:inherit}
input:focus{outline:2px solid #2E6F59;outline-offset:-1px}
input[aria-invalid]{border-color:#B3392F;outline-color:#B3392F}
.error{color:#B3392F;font-size:14px}
.note{color:#55635C;font-size:14px}
.note.last{margin:24px 0 0;padding-top:16px;border-top:1px solid #E6E2D4}
.panel{margin:16px 0;padding:8px 16px;border-radius:14px;background:#E9F3EE}`;

/** In a square of 100 units. */
export const LOGO_SHAPES = `<rect width="100" height="100" rx="24" fill="#21463C"/>
<path d="M25.5 25.5h49v49h-49ZM50 15.4 84.6 50 50 84.6 15.4 50Z" fill="none" stroke="#D8BA61" stroke-width="3"/>
<path d="M52.5 35.2A15 15 0 1 0 64.3 54.5 11.4 11.4 0 1 1 52.5 35.2Z" fill="#F5E6B0"/>`;

const LOGO = `<svg width="36" height="36" viewBox="0 0 100 100" aria-hidden="true">${LOGO_SHAPES}</svg>`;

interface HtmlPage {
  title: string;
  /** Open Graph properties, without the `og:` prefix. */
  openGraph?: Record<string, string>;
  headHtml?: string;
  /** Markup whose variable parts went through `escapeHtml`. */
  bodyHtml: string;
}

/** Renders a small public page in Oulfa's colours. */
export function renderHtmlPage({
  title,
  openGraph = {},
  headHtml = '',
  bodyHtml,
}: HtmlPage): string {
  const metaTags = Object.entries(openGraph).map(
    ([name, value]) =>
      `<meta property="og:${name}" content="${escapeHtml(value)}">`,
  );
  return `<!doctype html>
<html lang="fr">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)} · Oulfa</title>
<link rel="icon" href="data:,">
${metaTags.join('\n')}
<style>${STYLES}</style>
${headHtml}
</head>
<body><header>${LOGO}Oulfa</header><main><article>${bodyHtml}</article></main></body>
</html>`;
}
