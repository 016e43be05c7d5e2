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
  pressSheetButton,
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

test('a will written on one phone opens on another with its recovery code', async ({
  phone,
  addPhone,
  backend,
}) => {
  const otherPhone = await addPhone();
  await Promise.all([phone.launch(), otherPhone.launch()]);
  const member = await signInNewMember(phone, backend);
  await startWill(phone);
  await fillDebts(phone, DEBTS);
  await fillWitnesses(phone);
  const code = await saveFirstWill(phone);
  await waitUntilBackedUp(phone);

  await test.step('the other phone asks for the code, then opens the will', async () => {
    await signIn(otherPhone, member);
    await otherPhone.openLink('will');
    await enterCode(otherPhone, code.toLowerCase());
    await lockWill(otherPhone);
    await expect(otherPhone.page.getByText(DEBTS)).toBeVisible();
    await waitUntilBackedUp(otherPhone);
  });

  await test.step('a stale draft meets the lock, and the member chooses', async () => {
    await fillDebts(phone, 'Tout est remboursé.');
    await phone.pressButton('Enregistrer');
    await phone.page.getByRole('tab', { name: 'Autre appareil' }).click();
    await phone.pressButton('Garder cette version');
    await pressSheetButton(phone, 'Confirmer');
    await expect(phone.page.getByText('Verrouillé · chiffré')).toBeVisible();
    await expect(phone.page.getByText(DEBTS)).toBeVisible();
  });

  await test.step('neither the database nor the storage holds the text', async () => {
    const rows = await listWillRows(backend, member);
    const storage = await phone.page.evaluate(() =>
      window.preview.readStorage(),
    );
    expect(rows).toMatchObject([{ revision: 2 }]);
    expect(JSON.stringify(rows) + storage).not.toMatch(
      /Je dois 400|Karim Haddad/,
    );
  });
});
