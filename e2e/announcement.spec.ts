import type { Page } from '@playwright/test';
import { expect, test } from './support/backOffice';
import { phoneOptions } from './support/browserOptions';
import {
  expectHomeCard,
  launchWithPlace,
  restartAt,
  withdrawAnnouncements,
} from './support/home';

// The tabular calendar puts Eid on 10 March.
const NIGHT_OF_DOUBT = '2027-03-08T20:45+01:00';

async function announceEid(backOffice: Page, shouldNotify: boolean) {
  await backOffice.clock.setSystemTime(new Date(NIGHT_OF_DOUBT));
  await backOffice.setViewportSize(phoneOptions.viewport);
  await backOffice.reload();
  await backOffice.getByRole('button', { name: 'Mardi 9 mars' }).click();
  await backOffice
    .getByLabel('Envoyer une notification')
    .setChecked(shouldNotify);
  await backOffice.getByRole('button', { name: 'Publier l’annonce' }).click();
  await expect(backOffice.getByText('Annonce publiée')).toBeVisible();
}

test.afterEach(({ backend }) => withdrawAnnouncements(backend.apiUrl));

test('an announcement moves the dates of an open phone, and stays offline', async ({
  openBackOffice,
  phone,
  page,
}) => {
  await launchWithPlace(phone, NIGHT_OF_DOUBT);
  await expectHomeCard(phone, 'Ce soir, la nuit du doute');

  await announceEid(await openBackOffice(), false);

  await expectHomeCard(phone, 'Aïd moubarak');
  await phone.waitUntilStored('2027-03-09');
  await phone.setState({ isOnline: false });
  await restartAt(phone, '2027-03-09T09:00+01:00');
  await expect(page.getByText('1 Chawwal 1448')).toBeVisible();
});

test('the notification of an announcement opens the confirmed date', async ({
  openBackOffice,
  phone,
  page,
}) => {
  await launchWithPlace(phone, NIGHT_OF_DOUBT);

  await announceEid(await openBackOffice(), true);

  await expect
    .poll(async () => (await phone.getState()).shownNotifications)
    .toMatchObject([{ title: 'Aïd al-Fitr le mardi 9 mars' }]);
  await page.evaluate(() => {
    const { device } = window.preview;
    device.pressNotification(device.getState().shownNotifications[0]!.id);
  });
  await expect(
    page.getByRole('button', { name: /Aïd al-Fitr.*demain.*Confirmé/ }),
  ).toBeVisible();
});
