import { escapeHtml, renderHtmlPage } from '../../http/htmlPage.js';
import { createExcerpt } from '../../http/markdown.js';
import { renderMarkdownHtml } from '../../http/markdownHtml.js';
import type { Recording } from '../media/recordings.js';
import type { Collection } from './collection.js';
import { PREVIEW_SIZE } from './previewImage.js';
import type { NewsItem } from './schemas.js';

const timeZone = 'Europe/Paris';
const dateFormat = new Intl.DateTimeFormat('fr-FR', {
  dateStyle: 'long',
  timeZone,
});
/** This locale writes dates as YYYY-MM-DD. */
const isoDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone });
const amountFormat = new Intl.NumberFormat('fr-FR', {
  style: 'currency',
  currency: 'EUR',
  maximumFractionDigits: 0,
});

const STYLES = `
.body{margin-top:16px}
.body a:not([href]){color:inherit}
.body img,audio,video{display:block;width:100%;margin:16px 0;border-radius:14px}
.body p:dir(rtl){font-size:22px;line-height:2}
blockquote{margin:16px 0;padding:8px 16px;border-radius:16px;background:#F7EFD2}
pre{white-space:pre-wrap}
.collection{padding:16px;border-radius:20px;background:#F7F3E9}
.collection p{margin:0}
.collection strong{color:#2E6F59;font-size:24px}
.collection .button{margin:12px 0 8px}
.collection .site{text-align:center}
.progress{height:8px;margin:8px 0;border-radius:4px;background:#E6E2D4;overflow:hidden}
.progress div{height:100%;border-radius:4px;background:#2E6F59}`;

function formatDate(date: Date): string {
  return dateFormat.format(date).replace(/^1 /, '1er ');
}

export function getNewsLink(id: string): string {
  return `oulfa://news/${id}`;
}

function renderCollection(collection: Collection): string {
  const { donationUrl, siteName, goalAmount, raisedAmount, endDate } =
    collection;
  const percent = Math.min(100, Math.floor((100 * raisedAmount) / goalAmount));
  const endText = formatDate(new Date(endDate));
  const footer =
    endDate < isoDateFormat.format(new Date())
      ? `<p class="note">Collecte terminée le ${endText}. Merci à tous.</p>`
      : `<p class="note">Jusqu’au ${endText}</p>
        <a class="button" href="${escapeHtml(donationUrl)}" rel="noreferrer">Faire un don</a>
        <p class="note site">Sur ${escapeHtml(siteName)}</p>`;
  return `<section class="collection" aria-label="Collecte">
    <p><strong>${amountFormat.format(raisedAmount)}</strong> <span class="note">sur ${amountFormat.format(goalAmount)}</span></p>
    <div class="progress"><div style="width:${percent}%"></div></div>
    ${footer}</section>`;
}

function renderRecording({
  mediaType,
  mediaUrl,
  posterUrl,
}: Recording): string {
  const poster = posterUrl ? ` poster="${posterUrl}"` : '';
  return `<${mediaType} src="${mediaUrl}"${poster} controls preload="metadata"></${mediaType}>`;
}

function createDescription({ body, collection }: NewsItem): string {
  const excerpt = createExcerpt(body, 200);
  if (!collection) return excerpt;
  const { raisedAmount, goalAmount } = collection;
  return `${amountFormat.format(raisedAmount)} sur ${amountFormat.format(goalAmount)} · ${excerpt}`;
}

export function renderSharePage(item: NewsItem, publicUrl: string): string {
  const { id, title, body, imageUrl, publishedAt, collection, recording } =
    item;
  const url = `${publicUrl}/share/news/${id}`;
  const description = createDescription(item);
  return renderHtmlPage({
    title,
    openGraph: {
      type: 'article',
      site_name: 'Oulfa',
      locale: 'fr_FR',
      title,
      description,
      url,
      image: `${url}/preview`,
      'image:type': 'image/jpeg',
      'image:width': String(PREVIEW_SIZE.width),
      'image:height': String(PREVIEW_SIZE.height),
    },
    headHtml: `<meta name="description" content="${escapeHtml(description)}">
<meta name="twitter:card" content="summary_large_image">
<style>${STYLES}</style>`,
    bodyHtml: `
      ${imageUrl ? `<img class="cover" src="${imageUrl}" alt="">` : ''}
      <p class="caption">${formatDate(publishedAt)}</p>
      <h1>${escapeHtml(title)}</h1>
      ${collection ? renderCollection(collection) : ''}
      ${recording ? renderRecording(recording) : ''}
      <div class="body">${renderMarkdownHtml(body)}</div>
      <a class="button secondary" href="${getNewsLink(id)}">Lire dans l’application</a>`,
  });
}

export function renderUnavailablePage(): string {
  return renderHtmlPage({
    title: 'Actualité indisponible',
    bodyHtml: `
      <h1>Cette actualité n’est plus disponible</h1>
      <p>Retrouvez les dernières actualités dans l’application.</p>
      <a class="button" href="oulfa://">Ouvrir Oulfa</a>`,
  });
}
