import { queryDatabase } from '../server/dev/databases';
import { expect, test } from './support/fixtures';
import { signIn, signInNewMember } from './support/members';
import {
  addBequests,
  enterCode,
  exportPdf,
  fillDebts,
  fillWitnesses,
  lockWill,
  fillSection,
  saveFirstWill,
  startWill,
  waitUntilBackedUp,
} from './support/wills';

const DEBTS = 'Je dois 400 € à mon frère.';

async function listWillRows({ databaseUrl }, member) {
  const statement = 'select * from wills where user_id = $1';
  return (await queryDatabase(databaseUrl, statement, [member.id])).rows;
}

test('acceptance 3: bequests of 20 % and 15 % block saving with the one-third message', async ({
  phone,
  backend,
}) => {
  await phone.launch();
  const member = await signInNewMember(phone, backend);
  await phone.openTab('Informations');
  await phone.pressButton('Mon testament');
  await phone.pressButton('Rédiger mon testament');

  await addBequests(phone, { 'Un puits': '20', 'Des orphelins': '15 %' });
  await phone.pressButton('Enregistrer');

  await expect(phone.page.getByText(/Rien n’est enregistré/)).toBeVisible();
  await expect(
    phone.page.getByText(
      'Les legs ne peuvent pas dépasser un tiers de la succession.',
    ),
  ).toBeVisible();
  expect(await listWillRows(backend, member)).toEqual([]);
});

test('acceptance 4: a draft with 2 witnesses locks read-only and exports a PDF, offline', async ({
  phone,
  backend,
}) => {
  await phone.launch();
  await signInNewMember(phone, backend);
  await phone.setState({ isOnline: false });
  await startWill(phone);
  await fillDebts(phone, DEBTS);
  await fillWitnesses(phone);
  await saveFirstWill(phone);

  await lockWill(phone);

  await expect(phone.page.getByText(DEBTS)).toBeVisible();
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);
  expect((await exportPdf(phone)).toString('latin1')).toMatch(/^%PDF-/);
});

test('the database and the storage never hold the text', async ({
  phone,
  backend,
}) => {
  await phone.launch();
  const member = await signInNewMember(phone, backend);
  await startWill(phone);
  await fillDebts(phone, DEBTS);

  await saveFirstWill(phone);
  await waitUntilBackedUp(phone);

  const rows = await listWillRows(backend, member);
  const storage = await phone.page.evaluate(() => window.preview.readStorage());
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows) + storage).not.toContain('Je dois 400');
});

test('two phones that edit different sections keep both edits', async ({
  phone,
  addPhone,
  backend,
}) => {
  const otherPhone = await addPhone();
  await Promise.all([phone.launch(), otherPhone.launch()]);
  const member = await signInNewMember(phone, backend);
  await startWill(phone);
  await fillWitnesses(phone);
  const code = await saveFirstWill(phone);
  await waitUntilBackedUp(phone);
  await signIn(otherPhone, member);
  await otherPhone.openLink('will');
  await enterCode(otherPhone, code.toLowerCase());

  await fillDebts(otherPhone, DEBTS);
  await otherPhone.pressButton('Enregistrer');
  await waitUntilBackedUp(otherPhone);
  await fillSection(phone, 'Souhaits', { 'Vos souhaits': 'À Lyon.' });
  await phone.pressButton('Enregistrer');
  await waitUntilBackedUp(phone);

  await lockWill(phone);
  await expect(phone.page.getByText(DEBTS)).toBeVisible();
  await expect(phone.page.getByText('À Lyon.')).toBeVisible();
});
