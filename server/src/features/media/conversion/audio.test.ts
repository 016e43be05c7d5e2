import { describe, expect, it } from 'vitest';
import {
  AAC_STREAM,
  convertSample,
  hashPackets,
} from '../../../../test/conversion.js';
import {
  runFfprobe,
  runTestFfmpeg,
  shouldSkipConversion,
  TONE,
} from '../../../../test/ffmpeg.js';
import { setUpTestServer } from '../../../../test/testServer.js';

const server = setUpTestServer();

async function measureLoudness(filePath, trim) {
  const { stderr } = await runTestFfmpeg(
    '-i',
    filePath,
    '-af',
    `atrim=${trim},ebur128`,
    '-f',
    'null',
    '-',
  );
  return Number(stderr.match(/Summary:.*?I: +(\S+)/s)[1]);
}

describe.skipIf(shouldSkipConversion)('audio', () => {
  it.each(['whatsapp.opus', 'recorder.wav', 'recorder.aac', 'lossless.m4a'])(
    'converts %s to mono AAC',
    async (fileName) => {
      const recording = await convertSample(server, fileName);

      expect(recording).toMatchObject({
        mediaType: 'audio',
        mimeType: 'audio/mp4',
        durationSec: 2,
      });
      expect((await runFfprobe(recording.filePath)).streams).toMatchObject([
        { ...AAC_STREAM, channels: 1 },
      ]);
    },
  );

  it('takes at most 25 MB an hour, even for noise', async () => {
    const { sizeBytes } = await convertSample(
      server,
      'noise.mp3',
      '-f lavfi -i anoisesrc=duration=30 -b:a 128k',
    );

    expect((sizeBytes * 3600) / 30).toBeLessThan(25e6);
  });

  it('evens out a quiet part and a loud part', async () => {
    const volume = 'volume=0.3+2.7*gte(t\\,20):eval=frame';
    const { filePath } = await convertSample(
      server,
      'uneven.wav',
      `-f lavfi -i sine=duration=40 -af ${volume}`,
    );

    for (const trim of ['5:15', '30:40']) {
      expect(
        Math.abs((await measureLoudness(filePath, trim)) + 16),
      ).toBeLessThan(4);
    }
  });

  it('raises the loudness of a small file that is too quiet', async () => {
    const { filePath } = await convertSample(
      server,
      'quiet.m4a',
      `${TONE} -af volume=0.1 -b:a 32k`,
    );

    expect(await measureLoudness(filePath, '0')).toBeCloseTo(-16, -0.5);
  });

  it('keeps the speech of two channels that have opposite phases', async () => {
    const { filePath } = await convertSample(
      server,
      'mixer.wav',
      `${TONE} -af pan=stereo|c0=c0|c1=-1*c0`,
    );

    expect(await measureLoudness(filePath, '0')).toBeCloseTo(-16, -0.5);
  });

  it('keeps the speech of the right channel alone', async () => {
    const { filePath } = await convertSample(
      server,
      'microphone.wav',
      `${TONE} -af pan=stereo|c1=c0`,
    );

    expect(await measureLoudness(filePath, '0')).toBeCloseTo(-16, -0.5);
  });

  it('takes an MP3 file with a cover for audio', async () => {
    const cover = '-f lavfi -i color=duration=0.04 -map 0 -map 1 -c:v mjpeg';

    expect(
      await convertSample(server, 'cover.mp3', `${TONE} ${cover}`),
    ).toMatchObject({
      mediaType: 'audio',
    });
  });

  it('measures a recording that declares no duration', async () => {
    expect(
      await convertSample(server, 'browser.webm', `${TONE} -live 1`),
    ).toMatchObject({ durationSec: 2 });
  });

  it('keeps the packets of a recitation, however large or quiet', async () => {
    const { sourcePath, filePath } = await convertSample(
      server,
      'verse.mp3',
      `${TONE} -af volume=0.1 -b:a 192k`,
      { isRecitation: true },
    );

    expect(await hashPackets(filePath)).toBe(await hashPackets(sourcePath));
  });

  it('keeps the loudness of a recitation that must be encoded', async () => {
    const { sourcePath, filePath } = await convertSample(
      server,
      'verse.wav',
      `${TONE} -af volume=0.1`,
      { isRecitation: true },
    );

    expect(await measureLoudness(filePath, '0')).toBeCloseTo(
      await measureLoudness(sourcePath, '0'),
      0,
    );
  });
});
