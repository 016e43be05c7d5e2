import { expect } from '@playwright/test';
import type { Phone } from './createPhone';

const CODE_PATTERN = /^[0-9A-Z]{5} - [0-9A-Z]{5}/;

export async function startWill(phone: Phone): Promise<void> {
  await phone.openLink('will');
  await phone.pressButton('Rédiger mon testament');
}

/** Opens the section whose title starts with `title`, then fills its fields, given by label. */
export async function fillSection(
  { page }: Phone,
  title: string,
  texts: Record<string, string> = {},
): Promise<void> {
  const header = page.getByRole('button', { name: new RegExp(`^${title}`) });
  if ((await header.getAttribute('aria-expanded')) !== 'true') {
    await header.click();
  }
  for (const [name, text] of Object.entries(texts)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}

export function fillDebts(phone: Phone, text: string): Promise<void> {
  return fillSection(phone, 'Dettes', { 'Vos dettes': text });
}

export function fillWitnesses(phone: Phone): Promise<void> {
  return fillSection(phone, 'Témoins', {
    'Nom du témoin 1': 'Karim Haddad',
    'Date du témoignage 1': '14/03/2026',
    'Nom du témoin 2': 'Youssef Diallo',
    'Date du témoignage 2': '15032026',
  });
}

export async function addBequests(
  phone: Phone,
  sharesByBeneficiary: Record<string, string>,
): Promise<void> {
  await fillSection(phone, 'Legs');
  for (const [beneficiary, share] of Object.entries(sharesByBeneficiary)) {
    await phone.pressButton('Ajouter un legs');
    await phone.page
      .getByLabel('Bénéficiaire du legs')
      .last()
      .fill(beneficiary);
    await phone.page.getByLabel('Part du legs').last().fill(share);
  }
}

/** Fills the field that asks for one group of `code`. */
async function fillCodeGroup({ page }: Phone, code: string): Promise<void> {
  const field = page.getByRole('textbox', { name: /^Groupe/ });
  const groupNumber = Number((await field.getAttribute('aria-label'))?.at(-1));
  await field.fill(code.match(/\w{5}/g)![groupNumber - 1]!);
}

/** Confirms the recovery code that the app shows, and returns it. */
export async function confirmCode(phone: Phone): Promise<string> {
  const code = await phone.page.getByText(CODE_PATTERN).innerText();
  await phone.pressButton('J’ai noté mon code');
  await fillCodeGroup(phone, code);
  await phone.page
    .getByRole('button', { name: 'Confirmer', exact: true })
    .click();
  return code;
}

/** Saves a new will, and returns its recovery code. */
export async function saveFirstWill(phone: Phone): Promise<string> {
  await phone.pressButton('Enregistrer');
  return confirmCode(phone);
}

export async function waitUntilBackedUp({ page }: Phone): Promise<void> {
  await expect(page.getByText(/sauvegardé dans votre compte/)).toBeVisible();
}

export async function enterCode(phone: Phone, code: string): Promise<void> {
  await phone.page.getByLabel('Code de récupération').fill(code);
  await phone.pressButton('Ouvrir le testament');
}

export async function pressSheetButton(
  { page }: Phone,
  name: string,
): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function lockWill(phone: Phone): Promise<void> {
  await phone.pressButton('Verrouiller');
  await pressSheetButton(phone, 'Verrouiller');
  await expect(phone.page.getByText('Verrouillé · chiffré')).toBeVisible();
}

/** Exports a locked will, and returns the file that reached the share sheet. */
export async function exportPdf(phone: Phone): Promise<Buffer> {
  await phone.pressButton('Exporter en PDF');
  const getPath = async () => (await phone.getState()).sharedItems.at(-1)?.path;
  await expect.poll(getPath, { timeout: 30_000 }).toBeDefined();
  const bytes = await phone.page.evaluate(
    async (url) => [...new Uint8Array(await (await fetch(url)).arrayBuffer())],
    (await getPath())!,
  );
  return Buffer.from(bytes);
}
