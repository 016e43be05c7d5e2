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

/** The released phone has the four verses of this surah, with one recording for all. */
async function reciteSurah(test, platform) {
  const phone = await launchPhone(test, platform);
  phone.openLink('quran/112');
  await phone.press(/^Écouter\s: Al-Ikhlas/);
  await phone.waitForCall('TrackPlayerModule.play');
  phone.emitEvent('playback-state', { state: 'playing' });
  const [[nextTrack]] = await phone.waitForCall('TrackPlayerModule.add');
  return { phone, nextTrack };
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

  it(`${platform}: queues the file of the next verse`, async (test) => {
    const { nextTrack } = await reciteSurah(test, platform);

    assert.match(nextTrack.title, /2$/);
    assert.match(nextTrack.url, /^file:/);
  });

  it(`${platform}: does not load a queued verse that has started`, async (test) => {
    const { phone, nextTrack } = await reciteSurah(test, platform);

    phone.emitEvent('playback-active-track-changed', { track: nextTrack });

    await phone.waitUntil(
      'the third verse to be queued',
      () => phone.listCalls('TrackPlayerModule.add')[1],
    );
    assert.equal(phone.listCalls('TrackPlayerModule.load').length, 1);
  });
}

it('android: stops the service when the player is closed', async (test) => {
  const phone = await resumeEpisode(test, 'android');

  await phone.press('Arrêter la lecture');

  await phone.waitForCall('TrackPlayerModule.stopService');
});
