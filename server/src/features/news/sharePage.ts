import { escapeHtml, renderHtmlPage } from '../../http/htmlPage.js';
import { createExcerpt } from '../../http/markdown.js';
import type { NewsItem } from './schemas.js';

const dateFormat = new Intl.DateTimeFormat('fr-FR', {
  dateStyle: 'long',
  timeZone: 'Europe/Paris',
});

export function getNewsLink(id: string): string {
  return `oulfa://news/${id}`;
}

export function renderSharePage(item: NewsItem, publicUrl: string): string {
  const { id, title, body, imageUrl, publishedAt } = item;
  return renderHtmlPage({
    title,
    openGraph: {
      type: 'article',
      site_name: 'Oulfa',
      locale: 'fr_FR',
      title,
      description: createExcerpt(body, 200),
      url: `${publicUrl}/share/news/${id}`,
      ...(imageUrl && { image: publicUrl + imageUrl }),
    },
    bodyHtml: `
      ${imageUrl ? `<img class="cover" src="${imageUrl}" alt="">` : ''}
      <p class="caption">${dateFormat.format(publishedAt)}</p>
      <h1>${escapeHtml(title)}</h1>
      <p>${escapeHtml(createExcerpt(body, 500))}</p>
      <a class="button" href="${getNewsLink(id)}">Lire dans l’application</a>`,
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
