import { it } from 'node:test';
import { PLATFORMS } from '../commands';
import { launchPhone } from './launchPhone';

async function openQibla(test, platform, event) {
  const phone = await launchPhone(test, platform);
  phone.openLink('qibla');
  await phone.waitForCall('CompassHeading.start');
  phone.emitEvent('HeadingUpdated', event);
  return phone;
}

for (const platform of PLATFORMS) {
  it(`${platform}: follows the heading of the compass`, async (test) => {
    const phone = await openQibla(test, platform, {
      heading: 117,
      accuracy: 10,
    });

    await phone.waitForText(/Vous êtes face à la qibla/);
  });

  it(`${platform}: asks for a calibration when the accuracy is negative`, async (test) => {
    const phone = await openQibla(test, platform, {
      heading: 117,
      accuracy: -1,
    });

    await phone.waitForText(/Boussole à étalonner/);
  });
}
