import type { Page } from '@playwright/test';
import { expect, selectOption, test } from './support/backOffice';
import type { Phone } from './support/createPhone';

const IMAGE_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

async function openGuide(phone: Phone, filter: string, title: RegExp) {
  await phone.openLink('guide');
  await phone.page.getByRole('radio', { name: filter }).click();
  await phone.pressButton(title);
}

function getStepImage(page: Page, title: string) {
  return page
    .getByRole('button', { name: new RegExp(`Agrandir l’image.*${title}`) })
    .locator('img');
}

async function addStep(page: Page, number: number, title: string) {
  await page.getByRole('button', { name: 'Ajouter une étape' }).click();
  const step = page.getByRole('group', { name: `Étape ${number}` });
  await step.locator('input[type=file]').setInputFiles(IMAGE_PATH);
  await expect(step.getByText('Remplacer l’image')).toBeVisible();
  await step.getByRole('textbox', { name: 'Titre de l’étape' }).fill(title);
  await step.getByRole('textbox', { name: 'Légende' }).fill(`Voici ${title}.`);
}

test('a guide opened once is read offline after a restart, images included', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await openGuide(phone, 'Illustrés', /^Les ablutions sèches/);
  await phone.pressButton('6. La main gauche');
  await expect(getStepImage(page, 'gauche')).toHaveAttribute('src', /^blob:/);
  await phone.waitUntilStored('Les ablutions sèches');

  await phone.setState({ isOnline: false });
  await phone.restart();
  await openGuide(phone, 'Illustrés', /^Les ablutions sèches/);
  await phone.pressButton('4. Le visage');

  await expect(page.getByText('Passez les deux paumes')).toBeVisible();
  await expect(getStepImage(page, 'visage')).toHaveAttribute('src', /^blob:/);
  await expect(getStepImage(page, 'visage')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test('a visitor swipes to the next step', async ({ phone, page }) => {
  await phone.launch();
  await openGuide(phone, 'Illustrés', /^L’omra/);
  await phone.pressButton('Commencer');

  await page.getByRole('button', { name: 'Agrandir l’image' }).hover();
  await page.mouse.wheel(300, 0);

  await expect(page.getByText('Étape 2 sur 9')).toBeVisible();
});

test('a double tap zooms in on a step’s image', async ({ phone, page }) => {
  await phone.launch();
  await openGuide(phone, 'Illustrés', /^L’omra/);
  await phone.pressButton('Commencer');
  await phone.pressButton(/Agrandir l’image.*préparer/);
  await expect(page.getByText('100 %')).toBeVisible();

  await page.mouse.dblclick(195, 420);

  await expect(page.getByText('250 %')).toBeVisible();
});

test('a search for "ghusl" opens its guide', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('guide');
  await phone.pressButton('Rechercher');
  await page.getByRole('searchbox').last().fill('ghusl');

  await phone.pressButton(/^Les grandes ablutions/);

  await expect(page.getByText('lavage de tout le corps')).toBeVisible();
});

test('a visitor watches a video of the guide to its end', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await openGuide(phone, 'Vidéo', /^Les bonnes manières/);

  await phone.pressButton(/^Regarder/);
  const video = page.frameLocator('iframe').locator('video');
  await expect(video).toHaveJSProperty('readyState', 4);
  await video.evaluate((element: HTMLVideoElement) => {
    element.currentTime = element.duration - 0.2;
  });

  await expect(page.getByRole('checkbox', { name: 'Terminé' })).toBeChecked();
});

test('an editor publishes an illustrated guide with reordered steps', async ({
  openBackOffice,
  phone,
}) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Guide' }).click();
  await page.getByRole('tab', { name: 'Guides illustrés' }).click();
  await page.getByRole('link', { name: 'Nouveau guide illustré' }).click();
  await page
    .getByRole('textbox', { name: 'Titre' })
    .fill('Entrer à la mosquée');
  await selectOption(page, 'Thème', 'Prière');
  await addStep(page, 1, 'Saluer');
  await addStep(page, 2, 'Se déchausser');

  await page
    .getByRole('button', { name: 'Déplacer vers le haut' })
    .last()
    .click();
  await page.getByRole('radio', { name: 'Publié' }).check();
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByRole('row', { name: 'Entrer à la' })).toBeVisible();
  await phone.launch();
  await openGuide(phone, 'Illustrés', /^Entrer à la mosquée/);

  await expect(phone.page.getByText(/^\d\. S/)).toHaveText([
    '1. Se déchausser',
    '2. Saluer',
  ]);
});

test('an editor writes a reminder from a verse reference', async ({
  openBackOffice,
  backend,
}) => {
  const page = await openBackOffice();
  const saveButton = page.getByRole('button', { name: 'Enregistrer' });
  await page.goto(`${backend.apiUrl}/admin/#/guide-items/create`);
  await page.getByRole('textbox', { name: 'Titre' }).fill('Les véridiques');
  await selectOption(page, 'Thème', 'Comportement');
  await saveButton.click();
  await expect(page.getByText('Ajoutez le texte arabe')).toBeVisible();

  await page.getByRole('textbox', { name: 'Versets' }).fill('9 : 119');
  await expect(page.getByText('soyez avec les véridiques')).toBeVisible();
  await saveButton.click();

  await expect(page.getByRole('row', { name: 'Coran 9:119' })).toBeVisible();
});
