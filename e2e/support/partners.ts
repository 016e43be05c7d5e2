import { expect } from '@playwright/test';
import type { Phone } from './createPhone';

export const PDF_CONTENT = '%PDF-1.7\n% Acte de naissance\n';

/** Opens the request form of the demo partner named `partnerName`. */
export async function openRequestForm(
  phone: Phone,
  partnerName: string,
): Promise<void> {
  await phone.openTab('Partenaires');
  await phone.pressButton(new RegExp(`^${partnerName}`));
  await phone.pressButton('Faire une demande');
}

export async function fillRequestForm(
  { page }: Phone,
  message: string,
): Promise<void> {
  await page.getByLabel('Votre nom').fill('Amina Benali');
  await page.getByLabel('Téléphone ou e-mail').fill('06 39 98 12 34');
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
}

export async function attachDocument(
  phone: Phone,
  content = PDF_CONTENT,
): Promise<void> {
  const { page } = phone;
  const chooser = page.waitForEvent('filechooser');
  await phone.pressButton(/^Ajouter/);
  await phone.pressButton('Choisir un fichier');
  await (
    await chooser
  ).setFiles({
    name: 'Acte de naissance.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(content),
  });
  await expect(page.getByText('Acte de naissance.pdf')).toBeVisible();
}
