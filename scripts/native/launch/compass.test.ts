import assert from 'node:assert/strict';
import { it } from 'node:test';
import { PLATFORMS } from '../commands';
import { launchPhone } from './launchPhone';

/** From the released phone's place, in degrees from magnetic north. */
const QIBLA_HEADING = 117;

async function openQibla(test, platform) {
  const phone = await launchPhone(test, platform);
  phone.openLink('qibla');
  await phone.waitForCall('CompassHeading.start');
  return phone;
}

for (const platform of PLATFORMS) {
  it(`${platform}: does not start the sensor at launch`, async (test) => {
    const phone = await launchPhone(test, platform);

    assert.deepEqual(phone.listCalls('CompassHeading.start'), []);
  });

  it(`${platform}: follows the heading of the sensor`, async (test) => {
    const phone = await openQibla(test, platform);

    phone.emitEvent('HeadingUpdated', { heading: QIBLA_HEADING, accuracy: 10 });

    await phone.waitForText(/Vous êtes face à la qibla/);
  });

  it(`${platform}: asks for a calibration when the accuracy is negative`, async (test) => {
    const phone = await openQibla(test, platform);

    phone.emitEvent('HeadingUpdated', { heading: QIBLA_HEADING, accuracy: -1 });

    await phone.waitForText(/Boussole à étalonner/);
  });

  it(`${platform}: stops the sensor when the screen closes`, async (test) => {
    const phone = await openQibla(test, platform);

    await phone.press(/^(Retour|Fermer)$/);

    await phone.waitForCall('CompassHeading.stop');
  });
}
