import { expect, selectOption, test } from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';

const GUIDE_LIST = '**/api/guide';

test('Guide list', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('guide');
  await expect(page.getByText('Premiers pas').last()).toBeVisible();
  await captureScreen(page, 'guide/list');
  await page.getByRole('radio', { name: 'Illustrés' }).click();
  await captureScreen(page, 'guide/list-illustrated');
  await page.getByRole('radio', { name: 'Tout' }).click();
  await phone.pressButton('Thème');
  await captureScreen(page, 'guide/topics');
  await page.getByRole('radio', { name: 'Prière' }).click();
  await phone.setState({ isOnline: false });
  await captureScreen(page, 'guide/list-topic-offline');
  await phone.setState({ isOnline: true });
  await phone.pressButton(/^Ajouter aux favoris.*La prière préserve/);
  await page.getByRole('checkbox', { name: 'Favoris' }).click();
  await page.getByRole('radio', { name: 'Vidéo' }).click();
  await captureScreen(page, 'guide/no-bookmarks');
  await phone.pressButton('Voir tout le guide');
  await phone.pressButton('Rechercher');
  await page.getByRole('searchbox').fill('pardon');
  await captureScreen(page, 'guide/search');
  await phone.pressButton(/Ne jamais désespérer du pardon,/);
  await captureScreen(page, 'guide/reminder');
});

test('Guide recordings', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('guide');
  await phone.pressButton(/^Le déroulement de la prière/);
  await captureScreen(page, 'guide/video');
  await phone.pressButton('Retour');
  await page.getByRole('radio', { name: 'Audio' }).click();
  await phone.pressButton(/^La patience au quotidien/);
  await phone.pressButton(/^Écouter$/);
  await captureScreen(page, 'guide/audio');
  await phone.openLink('guide/deleted');
  await expect(page.getByText('Contenu indisponible')).toBeVisible();
  await captureScreen(page, 'guide/unavailable');
});

test('Illustrated guides', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('guide');
  await page.getByRole('radio', { name: 'Illustrés' }).click();
  await phone.pressButton(/^La prière\s?Illustré/);
  await captureScreen(page, 'guide/illustrated');
  await page.getByRole('button', { name: '8. ' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide/illustrated-steps');
  await phone.pressButton('4. La récitation');
  await captureScreen(page, 'guide/step-long-text');
  await phone.pressButton('Suivant');
  await captureScreen(page, 'guide/step');
  await phone.pressButton('Agrandir l’image');
  await page.getByRole('button', { name: 'Agrandir', exact: true }).click();
  await captureScreen(page, 'guide/zoom');
});

test('First steps', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('guide');
  await phone.pressButton(/^Premiers pas/);
  await captureScreen(page, 'guide/first-steps');
  await phone.pressButton('Commencer');
  await phone.pressButton('4. Un nouveau départ');
  await phone.pressButton('Terminer');
  await page.getByText('Revoir les étapes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide/first-steps-next');
  await phone.pressButton('Retour');
  await captureScreen(page, 'guide/first-steps-progress');
  await phone.pressButton('Retour');
  await captureScreen(page, 'guide/list-progress');
});

test('Guide without data', async ({ phone, page }) => {
  await page.route(GUIDE_LIST, () => undefined);
  await phone.launch();
  await phone.openLink('guide');
  await captureScreen(page, 'guide/loading');
  await phone.setState({ isOnline: false });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.restart();
  await phone.openLink('guide');
  await captureScreen(page, 'guide/never-loaded');
  await page.route(GUIDE_LIST, (route) =>
    route.fulfill({ json: { items: [] } }),
  );
  await phone.setState({ isOnline: true });
  await expect(page.getByText('Le guide arrive')).toBeVisible();
  await captureScreen(page, 'guide/empty');
});

test('back office: guide', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Guide' }).click();
  await expect(page.getByText('Se souvenir d’Allah')).toBeVisible();
  await captureScreen(page, 'admin/guide-list');
  await page.getByText('Se souvenir d’Allah').click();
  await expect(page.getByText('Souvenez-vous de Moi')).toBeVisible();
  await captureScreen(page, 'admin/guide-reminder');
  await page.goBack();
  await page.getByRole('tab', { name: 'Guides illustrés' }).click();
  await expect(page.getByText('L’omra')).toBeVisible();
  await captureScreen(page, 'admin/guide-list-illustrated');
  await page.getByText('Les ablutions sèches').click();
  await page.getByRole('group', { name: 'Étape 2' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin/guide-steps');
});

test('back office: guide errors', async ({ openBackOffice, backend }) => {
  const page = await openBackOffice();
  const saveButton = page.getByRole('button', { name: 'Enregistrer' });
  await page.goto(
    `${backend.apiUrl}/admin/#/guide-items/create?source={"type":"illustrated"}`,
  );
  await page.getByRole('textbox', { name: 'Titre' }).fill('Le jeûne');
  await selectOption(page, 'Thème', 'Jeûne');
  await page.getByRole('radio', { name: 'Publié' }).check();
  await saveButton.click();
  await expect(page.getByText('au moins une étape').first()).toBeVisible();
  await captureScreen(page, 'admin/guide-no-step');

  await page.getByRole('button', { name: 'Ajouter une étape' }).click();
  await page
    .locator('input[type=file]')
    .setInputFiles('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png');
  await expect(page.getByText('Remplacer l’image')).toBeVisible();
  await page.getByRole('textbox', { name: 'Titre de l’étape' }).fill('Rompre');
  await page.getByRole('textbox', { name: 'Légende' }).fill('Au coucher.');
  await page.getByRole('button', { name: 'Ajouter des paroles' }).click();
  await page.getByRole('textbox', { name: 'Texte arabe' }).fill('بسم الله');
  await saveButton.click();
  await expect(page.getByText('Ajoutez la traduction.').first()).toBeVisible();
  await captureScreen(page, 'admin/guide-step-error');
});
