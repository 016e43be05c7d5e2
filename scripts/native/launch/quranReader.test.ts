import assert from 'node:assert/strict';
import { it } from 'node:test';
import { PLATFORMS } from '../commands';
import { launchPhone } from './launchPhone';

async function openReader(test, platform) {
  const phone = await launchPhone(test, platform);
  phone.openLink('quran/112');
  await phone.waitForText(/Il est Allah/);
  return phone;
}

for (const platform of PLATFORMS) {
  it(`${platform}: keeps the screen on`, async (test) => {
    const phone = await openReader(test, platform);

    await phone.waitForCall('ReactNativeKCKeepAwake.activate');
  });

  it(`${platform}: lets the screen sleep once the reader is closed`, async (test) => {
    const phone = await openReader(test, platform);
    await phone.waitForCall('ReactNativeKCKeepAwake.activate');

    await phone.press('Retour');

    await phone.waitForCall('ReactNativeKCKeepAwake.deactivate');
  });
}

it('android: lays a justified page out from right to left', async (test) => {
  const phone = await openReader(test, 'android');
  await phone.press('Affichage');
  await phone.press(/Pages$/);

  const paragraph = await phone.waitUntil('a justified paragraph', () =>
    phone.renderer
      .listVisibleViews()
      .find(({ props }) => props.textAlign === 'justify'),
  );

  assert.equal(paragraph.props.direction, 'rtl');
});
