import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createEmptyState } from '../../../dev/native/nativeStates';
import { PLATFORMS } from '../commands';
import { launchPhone } from './launchPhone';

async function openPrayerTimes(test, platform, state = {}) {
  const phone = await launchPhone(test, platform, {
    ...createEmptyState(),
    ...state,
  });
  await phone.press(/Choisir ma ville/);
  return phone;
}

it('android: asks for the approximate position only', async (test) => {
  const phone = await openPrayerTimes(test, 'android');

  assert.deepEqual(
    await phone.waitForCall('PermissionsAndroid.requestPermission'),
    ['android.permission.ACCESS_COARSE_LOCATION'],
  );
});

it('ios: asks for the position while the app is in use only', async (test) => {
  const phone = await openPrayerTimes(test, 'ios');

  assert.deepEqual(
    await phone.waitForCall('RNFusedLocation.requestAuthorization'),
    ['whenInUse'],
  );
});

it('ios: does not take disabled Location Services for a refusal', async (test) => {
  const phone = await openPrayerTimes(test, 'ios', {
    isLocationDisabled: true,
  });

  await phone.waitForText(/Votre position est introuvable/);
});

for (const platform of PLATFORMS) {
  it(`${platform}: names the position from the bundled tables`, async (test) => {
    const phone = await openPrayerTimes(test, platform);

    await phone.waitForText(/Lyon/);
  });

  it(`${platform}: offers the place search after a refusal`, async (test) => {
    const phone = await openPrayerTimes(test, platform, {
      isLocationGranted: false,
    });

    await phone.waitForText(/La localisation est désactivée/);
  });
}
