import { writeFile } from 'node:fs/promises';
import { queryDatabase } from '../../server/dev/databases';
import { captureScreen, emulateSafeArea } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { signIn, signInNewMember } from '../support/members';
import {
  addBequests,
  confirmCode,
  enterCode,
  exportPdf,
  fillDebts,
  fillSection,
  fillWitnesses,
  lockWill,
  pressSheetButton,
  saveFirstWill,
  startWill,
  waitUntilBackedUp,
} from '../support/wills';

const OUTPUT_DIRECTORY = '.output/screenshots/will';
const DEBTS = 'Je dois 400 € à mon frère. Le reçu est dans le classeur vert.';

test('writing a will', async ({ phone, page, backend }) => {
  await phone.launch();
  await phone.openLink('will');
  await captureScreen(page, 'will/signed-out');
  await signInNewMember(phone, backend);
  await phone.openLink('will');
  await expect(page.getByText('Écrivez vos volontés')).toBeVisible();
  await captureScreen(page, 'will/introduction');
  await phone.pressButton('Rédiger mon testament');
  await fillSection(phone, 'Identité', { Lieu: 'Bruxelles' });
  await captureScreen(page, 'will/testator');
  await fillSection(phone, 'Déclaration de foi');
  await captureScreen(page, 'will/declaration');
  await phone.pressButton('Partir d’une formule');
  await fillDebts(phone, DEBTS);
  await fillSection(phone, 'Souhaits', {
    'Vos souhaits':
      'Au carré musulman, sans soins de conservation. Prévenir mon frère Karim.',
  });
  await captureScreen(page, 'will/burial-wishes');
  await addBequests(phone, {
    'Construction d’un puits': '20',
    'Aide aux orphelins': '15',
  });
  await page.getByLabel('Part du legs 2').blur();
  await captureScreen(page, 'will/above-third');
  await page.getByLabel('Part du legs 2').fill('1e1');
  await phone.pressButton('Enregistrer');
  await captureScreen(page, 'will/invalid-share');
  await page.getByLabel('Part du legs 2').fill('13,33');
  await phone.pressButton('Verrouiller');
  await expect(page.getByLabel('Date du témoignage 2')).toBeInViewport();
  await captureScreen(page, 'will/missing-witnesses');
  await fillWitnesses(phone);
  await phone.pressButton('Retour');
  await captureScreen(page, 'will/leave');
  await pressSheetButton(phone, 'Continuer à écrire');

  await phone.restart();
  await phone.setState({ isOnline: false });
  await phone.openLink('will');
  await captureScreen(page, 'will/restored');
  await phone.pressButton('Enregistrer');
  await captureScreen(page, 'will/recovery-code');
  await phone.pressButton('J’ai noté mon code');
  await page.getByRole('textbox', { name: /^Groupe/ }).fill('ABCDE');
  await phone.pressButton('Confirmer');
  await captureScreen(page, 'will/code-check');
  await phone.pressButton('Revoir le code');
  await phone.pressButton('Plus tard');
  await captureScreen(page, 'will/code-pending');
  await phone.pressButton('Confirmer mon code');
  await confirmCode(phone);
  await captureScreen(page, 'will/offline');
  await phone.setState({ isOnline: true });
  await phone.pressButton('Verrouiller');
  await captureScreen(page, 'will/lock');
  await pressSheetButton(phone, 'Verrouiller');
  await captureScreen(page, 'will/locked');
  await writeFile(`${OUTPUT_DIRECTORY}/short.pdf`, await exportPdf(phone));
  // A toast that is fading out would fail the contrast check.
  await expect(page.getByText('Testament verrouillé')).toBeHidden();
  await phone.pressButton('Autres actions');
  await captureScreen(page, 'will/menu');
  await pressSheetButton(phone, 'Supprimer le testament');
  await expect(page.getByText(/tous vos appareils/)).toBeVisible();
  await captureScreen(page, 'will/delete');
});

test('a will on two phones', async ({ phone, addPhone, backend }) => {
  const otherPhone = await addPhone();
  const { page } = otherPhone;
  await emulateSafeArea(page);
  await Promise.all([phone.launch(), otherPhone.launch()]);
  const member = await signInNewMember(phone, backend);
  await page.route('**/api/will', () => undefined);
  await signIn(otherPhone, member);
  await otherPhone.openLink('will');
  await captureScreen(page, 'will/loading');
  await page.unroute('**/api/will');
  await otherPhone.setState({ isOnline: false });
  await otherPhone.restart();
  await otherPhone.openLink('will');
  await captureScreen(page, 'will/introduction-offline');
  await otherPhone.pressButton('Rédiger mon testament');
  await fillDebts(otherPhone, 'Tout est remboursé.');
  await saveFirstWill(otherPhone);

  await startWill(phone);
  await fillDebts(phone, DEBTS);
  const code = await saveFirstWill(phone);
  await waitUntilBackedUp(phone);
  await otherPhone.setState({ isOnline: true });
  await enterCode(otherPhone, 'ABCDE-'.repeat(6));
  await captureScreen(page, 'will/other-code');
  await enterCode(otherPhone, code);
  await page.getByRole('radio', { name: /^Ce téléphone/ }).click();
  await captureScreen(page, 'will/conflict');
  await otherPhone.pressButton('Plus tard');
  await captureScreen(page, 'will/conflict-postponed');

  await otherPhone.pressButton('Comparer');
  await page.getByRole('radio', { name: /^Ce téléphone/ }).click();
  await otherPhone.pressButton('Garder mon choix');
  await captureScreen(page, 'will/conflict-confirmation');
  await pressSheetButton(otherPhone, 'Confirmer');
  await waitUntilBackedUp(otherPhone);
  await phone.pressButton('Autres actions');
  await pressSheetButton(phone, 'Supprimer le testament');
  await pressSheetButton(phone, 'Supprimer définitivement');
  await expect(phone.page.getByText('Deux versions existent')).toBeVisible();
  await captureScreen(phone.page, 'will/conflict-deleted');
});

test('a will that cannot be read', async ({ phone, addPhone, backend }) => {
  const otherPhone = await addPhone();
  const { page } = otherPhone;
  await emulateSafeArea(page);
  await Promise.all([phone.launch(), otherPhone.launch()]);
  const member = await signInNewMember(phone, backend);
  await startWill(phone);
  await fillDebts(phone, DEBTS);
  const code = await saveFirstWill(phone);
  await waitUntilBackedUp(phone);
  await queryDatabase(
    backend.databaseUrl,
    `update wills set envelope = envelope || '{"ciphertext": "AAAA"}' where user_id = $1`,
    [member.id],
  );
  await signIn(otherPhone, member);
  await otherPhone.openLink('will');
  await otherPhone.pressButton('J’ai perdu mon code');
  await captureScreen(page, 'will/restart');
  await pressSheetButton(otherPhone, 'Recommencer');
  await captureScreen(page, 'will/set-aside');
  await otherPhone.pressButton('Saisir le code');
  await captureScreen(page, 'will/code-entry');
  await enterCode(otherPhone, code);
  await captureScreen(page, 'will/damaged');
});

test('a keychain that cannot be read', async ({ phone, page, backend }) => {
  await phone.launch();
  await signInNewMember(phone, backend);
  // The preview's keychain is an IndexedDB store.
  await page.addInitScript(() => {
    const lockError = new Error('The keychain is locked');
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).startsWith('willCodes:')) throw lockError;
      return get.call(this, key);
    };
    // The app reports this error, and a logged error fails the test.
    const logError = console.error;
    console.error = (...values) => {
      if (values[0] !== lockError) logError(...values);
    };
  });
  await phone.restart();
  await phone.openLink('will');
  await expect(page.getByRole('button', { name: 'Réessayer' })).toBeVisible();
  await captureScreen(page, 'will/keychain-error');
});

test('a PDF of HTML, Arabic and ten pages', async ({ phone, backend }) => {
  const paragraphs = Array.from(
    { length: 70 },
    (_, index) =>
      `${index + 1}. ${'Je recommande à mes enfants de rester unis et de prendre soin de leur mère. '.repeat(5)}`,
  );
  await phone.launch();
  await signInNewMember(phone, backend);
  await startWill(phone);
  await fillSection(phone, 'Identité', {
    'Vos prénoms': 'أمينة بن علي',
    Lieu: '<i>Liège</i>',
  });
  await fillSection(phone, 'Déclaration de foi', {
    'Votre déclaration':
      'أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا اللَّهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا رَسُولُ اللَّهِ.\nJe dis الحمد لله en toute circonstance.',
  });
  await fillDebts(
    phone,
    `<script>alert("dette")</script> & <b>400 €</b>\n\n${'X'.repeat(200)}`,
  );
  await addBequests(phone, { 'جمعية الأيتام': '15', '</td></table>': '17,2' });
  await fillSection(phone, 'Souhaits', {
    'Vos souhaits': paragraphs.join('\n'),
  });
  await fillWitnesses(phone);
  await saveFirstWill(phone);
  await lockWill(phone);
  await captureScreen(phone.page, 'will/locked-long');
  await writeFile(`${OUTPUT_DIRECTORY}/long.pdf`, await exportPdf(phone));
});
