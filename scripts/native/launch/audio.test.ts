import assert from 'node:assert/strict';
import { it } from 'node:test';
import { PLATFORMS } from '../commands';
import { launchPhone } from './launchPhone';

/** The released phone's queue is paused in a downloaded episode, at 12 s and at 1.25 times the speed. */
async function resumeEpisode(test, platform) {
  const phone = await launchPhone(test, platform);
  await phone.press(/^Écouter$/);
  await phone.waitForCall('TrackPlayerModule.play');
  return phone;
}

for (const platform of PLATFORMS) {
  it(`${platform}: does not set the player up at launch`, async (test) => {
    const phone = await launchPhone(test, platform);

    assert.deepEqual(phone.listCalls('TrackPlayerModule.setupPlayer'), []);
  });

  it(`${platform}: plays the downloaded file`, async (test) => {
    const phone = await resumeEpisode(test, platform);

    const sentText = JSON.stringify(
      phone.calls.filter(({ name }) => name.startsWith('TrackPlayerModule.')),
    );
    assert.match(
      sentText,
      /"url":"file:\/\/\/documents\/downloads\/[^"]+430a9c86[^"]+\.mp3"/,
    );
  });

  it(`${platform}: resumes at the saved position`, async (test) => {
    const phone = await resumeEpisode(test, platform);

    const [positionSec] = phone.listCalls('TrackPlayerModule.seekTo').at(-1);
    assert.equal(Math.floor(positionSec), 12);
  });

  it(`${platform}: plays at the saved speed`, async (test) => {
    const phone = await resumeEpisode(test, platform);

    assert.deepEqual(
      phone.listCalls('TrackPlayerModule.setRate').at(-1),
      [1.25],
    );
  });

  it(`${platform}: pauses from the lock screen`, async (test) => {
    const phone = await resumeEpisode(test, platform);
    phone.emitEvent('playback-state', { state: 'playing' });

    phone.emitEvent('remote-pause');

    await phone.waitForCall('TrackPlayerModule.pause');
  });
}
