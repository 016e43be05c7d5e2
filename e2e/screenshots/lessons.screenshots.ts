import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/domain/api/schemas';
import { captureScreen } from '../support/captureScreen';
import type { Phone } from '../support/createPhone';
import { expect, test } from '../support/fixtures';

async function openSeries(phone: Phone, title: string): Promise<void> {
  await phone.openLink('lessons');
  await phone.pressButton(new RegExp(`^${title}.*épisodes`));
}

function closeSheet(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: 'Fermer', exact: true })
    .click({ position: { x: 20, y: 20 } });
}

test('Lessons list', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('lessons');
  await expect(page.getByText('Les bases de la foi')).toBeVisible();
  await captureScreen(page, 'lessons/list-new');
  await page.getByRole('radio', { name: 'Téléchargées' }).click();
  await captureScreen(page, 'lessons/list-no-downloads');
  await phone.pressButton('Voir toutes les séries');
  await phone.pressButton('Rechercher');
  await page.getByRole('searchbox').fill('priere');
  await captureScreen(page, 'lessons/search');
  await page.getByRole('searchbox').fill('astronomie');
  await captureScreen(page, 'lessons/search-empty');
});

test('Lessons list without data', async ({ phone, page }) => {
  await page.route('**/lessons', () => {});
  await phone.launch();
  await phone.openLink('lessons');
  await captureScreen(page, 'lessons/list-loading');
  await page.route('**/lessons', (route) => route.abort());
  await phone.restart();
  await phone.openLink('lessons');
  await captureScreen(page, 'lessons/list-unreachable');
  await page.route('**/lessons', (route) =>
    route.fulfill({ json: { items: [] } }),
  );
  await phone.pressButton('Réessayer');
  await captureScreen(page, 'lessons/list-empty');
});

test('Series and audio player', async ({ phone, page }) => {
  await phone.launch();
  await openSeries(phone, 'Apprendre la prière');
  await captureScreen(page, 'lessons/series-new');
  await phone.pressButton(/^Options.*Les conditions/);
  await captureScreen(page, 'lessons/episode-menu');
  await phone.pressButton('Marquer comme terminé');
  await phone.pressButton(/^Télécharger.*Les conditions/);
  await phone.pressButton(/^Télécharger.*Les heures/);
  await phone.pressButton('Continuer avec l’épisode 2');
  await phone.pressButton(/^2\. Les heures.*en lecture/);
  await page.getByRole('button', { name: 'Pause', exact: true }).click();
  await page.getByRole('slider').click();
  await captureScreen(page, 'player/paused');
  await phone.pressButton(/^Vitesse/);
  await captureScreen(page, 'player/speed');
  await page.getByRole('radio', { name: '1,25×' }).click();
  await phone.pressButton('Minuterie');
  await captureScreen(page, 'player/sleep-timer');
  await page.getByRole('radio', { name: /^Dans 15/ }).click();
  await phone.pressButton(/^À suivre$/);
  await captureScreen(page, 'player/queue');
  await closeSheet(page);
  await phone.pressButton('Retour');
  await page
    .getByRole('heading', { name: 'Apprendre la prière' })
    .last()
    .evaluate((heading) => heading.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'lessons/series');
  await phone.pressButton('Retour');
  await captureScreen(page, 'lessons/list');
  await phone.pressButton(/^Reprendre/);
  await captureScreen(page, 'lessons/episode-audio');

  await phone.setState({ isOnline: false });
  await page.getByRole('region', { name: 'Lecture en cours' }).click();
  await phone.pressButton(/^Suivant$/);
  await captureScreen(page, 'player/offline');
  await phone.pressButton('Retour');
  await phone.pressButton('Toute la série');
  await page.getByRole('button', { name: /^7\. / }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'lessons/series-offline');
});

test('Video episode', async ({ phone, page }) => {
  await phone.launch();
  await openSeries(phone, 'Préparer le Ramadan');
  await phone.pressButton('Commencer la série');
  const video = page.frameLocator('iframe').locator('video');
  await expect(video).toHaveJSProperty('readyState', 4);
  await video.evaluate((element: HTMLVideoElement) => {
    element.currentTime = 12;
  });
  await captureScreen(page, 'lessons/video-playing');
  await phone.openTab('Plus');
  await phone.openTab('Religion');
  await captureScreen(page, 'lessons/video-poster');
  await phone.setState({ isOnline: false });
  await captureScreen(page, 'lessons/video-offline');
  await phone.setState({ isOnline: true });
  await phone.pressButton(/^3\. /);
  await captureScreen(page, 'lessons/video-last');
});

test('Commuter', async ({ phone, page }) => {
  // The series has its first two episodes when it is followed.
  await page.route('**/lessons/*', async (route) => {
    const series = (await (
      await route.fetch()
    ).json()) as Schemas['LessonSeriesDetail'];
    await route.fulfill({
      json: { ...series, episodes: series.episodes.slice(0, 2) },
    });
  });
  await phone.launch();
  await openSeries(phone, 'Apprendre la prière');
  await page.getByRole('switch', { name: 'Suivre la série' }).click();
  await captureScreen(page, 'lessons/series-followed-no-wifi');
  await phone.setState({ isUnmetered: true });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.restart();
  await phone.openLink('lessons');
  await expect(page.getByText('5 nouveaux')).toBeVisible();
  await captureScreen(page, 'lessons/list-followed');
  await openSeries(phone, 'Apprendre la prière');
  await captureScreen(page, 'lessons/series-followed');

  await phone.pressButton('Commencer la série');
  await page
    .getByRole('region', { name: 'Lecture en cours' })
    .getByRole('button', { name: 'Pause' })
    .click();
  await phone.pressButton('Retour');
  await openSeries(phone, 'Préparer le Ramadan');
  await phone.pressButton(/^Télécharger.*Préparer le Ramadan/);
  await captureScreen(page, 'downloads/rendition');
  await phone.pressButton(/^Le son seul/);
  await page
    .getByRole('button', { name: /^Options/ })
    .first()
    .click();
  await captureScreen(page, 'lessons/video-menu');
  await phone.pressButton('Lire ensuite');
  await page.getByRole('region', { name: 'Lecture en cours' }).click();
  await phone.pressButton(/^À suivre$/);
  await captureScreen(page, 'player/queue-mixed');
  await phone.pressButton('Réorganiser');
  await captureScreen(page, 'player/queue-edit');
  await closeSheet(page);
  await phone.pressButton('Retour');
  await phone.openLink('downloads');
  await captureScreen(page, 'downloads/followed');
  await phone.scrollTo(page.getByText(/^Son seul/).last());
  await page
    .getByText(/^Son seul/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'downloads/audio-only');
});

test('Long text and playback problems', async ({ phone, page }) => {
  const title =
    'Commentaire détaillé des règles de la purification et de la prière du voyageur';
  await page.route('**/lessons/*', async (route) => {
    const series = (await (
      await route.fetch()
    ).json()) as Schemas['LessonSeriesDetail'];
    const episodes = series.episodes.map((episode) => ({
      ...episode,
      title,
      durationSec: 4980,
    }));
    const description = `${series.description} `.repeat(6);
    await route.fulfill({
      json: { ...series, title, description, tint: 'gold', episodes },
    });
  });
  await page.route('**/media/**', (route) => route.fulfill({ status: 404 }));
  await phone.launch();
  await openSeries(phone, 'Les bases de la foi');
  await phone.pressButton('Commencer la série');
  await captureScreen(page, 'lessons/series-long-text');
  await page.getByRole('region', { name: 'Lecture en cours' }).click();
  await captureScreen(page, 'player/failed');
  await page.route('**/media/**', () => {});
  await page.getByRole('button', { name: 'Écouter', exact: true }).click();
  await captureScreen(page, 'player/buffering');
  await phone.pressButton('Retour');
  await captureScreen(page, 'lessons/series-buffering');
  await page.getByRole('region', { name: 'Lecture en cours' }).click();
  await phone.setState({ isOnline: false });
  await captureScreen(page, 'player/waiting');
  await phone.pressButton('Voir les détails');
  await captureScreen(page, 'lessons/episode-waiting');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
