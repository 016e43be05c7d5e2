import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  generateRecording,
  PICTURE,
  runFfprobe,
  runTestFfmpeg,
  SAMPLES,
  shouldSkipConversion,
  TONE,
} from '../../../../test/ffmpeg.js';
import {
  readUploadedRecording,
  uploadRecording,
} from '../../../../test/recordings.js';
import { setUpTestServer } from '../../../../test/testServer.js';
import { getPublicMediaDirectory } from '../storage.js';

const server = setUpTestServer();

const FIT_VIDEO = `${PICTURE} ${TONE} -c:v libx264 -pix_fmt yuv420p -b:a 128k`;
const AAC_STREAM = { codec_name: 'aac', profile: 'LC' };
const H264_STREAM = { codec_name: 'h264', profile: 'High', pix_fmt: 'yuv420p' };

function getFilePath(mediaUrl) {
  return path.join(
    getPublicMediaDirectory(server.config),
    mediaUrl.replace('/media/', ''),
  );
}

/** Returns the recording, with the paths of its source and of its converted file. */
async function convertSample(
  fileName,
  argumentText = SAMPLES[fileName],
  query = {},
) {
  const content = await generateRecording(fileName, argumentText);
  const sourcePath = path.join(server.config.mediaDirectory, fileName);
  await writeFile(sourcePath, content);
  const { body } = await uploadRecording(server, content, query);
  await server.runJobs();
  const recording = await readUploadedRecording(server, body.id);
  expect(recording).toMatchObject({ status: 'ready' });
  return {
    ...recording,
    sourcePath,
    filePath: getFilePath(recording.mediaUrl),
  };
}

async function hashPackets(filePath) {
  const { stdout } = await runTestFfmpeg(
    '-i',
    filePath,
    ...'-map 0 -c copy -f streamhash -'.split(' '),
  );
  return stdout;
}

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
      const recording = await convertSample(fileName);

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
      'noise.mp3',
      '-f lavfi -i anoisesrc=duration=30 -b:a 128k',
    );

    expect((sizeBytes * 3600) / 30).toBeLessThan(25e6);
  });

  it('evens out a quiet part and a loud part', async () => {
    const volume = 'volume=0.3+2.7*gte(t\\,20):eval=frame';
    const { filePath } = await convertSample(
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
      'quiet.m4a',
      `${TONE} -af volume=0.1 -b:a 32k`,
    );

    expect(await measureLoudness(filePath, '0')).toBeCloseTo(-16, -0.5);
  });

  it('takes an MP3 file with a cover for audio', async () => {
    const cover = '-f lavfi -i color=duration=0.04 -map 0 -map 1 -c:v mjpeg';

    expect(await convertSample('cover.mp3', `${TONE} ${cover}`)).toMatchObject({
      mediaType: 'audio',
    });
  });

  it('measures a recording that declares no duration', async () => {
    expect(
      await convertSample('browser.webm', `${TONE} -live 1`),
    ).toMatchObject({ durationSec: 2 });
  });

  it('keeps the packets of a recitation, however large or quiet', async () => {
    const { sourcePath, filePath } = await convertSample(
      'verse.mp3',
      `${TONE} -af volume=0.1 -b:a 192k`,
      { isRecitation: true },
    );

    expect(await hashPackets(filePath)).toBe(await hashPackets(sourcePath));
  });

  it('keeps the loudness of a recitation that must be encoded', async () => {
    const { sourcePath, filePath } = await convertSample(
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

describe.skipIf(shouldSkipConversion)('video', () => {
  it.each(['iphone.mov', 'part2.mp4', 'chroma444.mp4'])(
    'converts %s to H.264 and AAC',
    async (fileName) => {
      const recording = await convertSample(fileName);

      expect(recording).toMatchObject({
        mediaType: 'video',
        mimeType: 'video/mp4',
        durationSec: 2,
      });
      expect((await runFfprobe(recording.filePath)).streams).toMatchObject([
        H264_STREAM,
        AAC_STREAM,
      ]);
    },
  );

  it('maps HDR to standard colours', async () => {
    const { streams } = await runFfprobe(
      (await convertSample('iphone.mov')).filePath,
    );

    expect(streams[0].color_transfer).toBe('bt709');
  });

  it.each([
    ['1920x1080', 1280, 720],
    ['1080x1920', 720, 1280],
    ['1440x1080', 960, 720],
    ['321x181', 322, 182],
  ])('stores %s as %i by %i', async (size, width, height) => {
    const { filePath } = await convertSample(
      'size.mkv',
      `-f lavfi -i testsrc=duration=1:size=${size}:rate=2 -c:v mjpeg`,
    );

    expect((await runFfprobe(filePath)).streams).toMatchObject([
      { width, height },
    ]);
  });

  it('turns a video that was filmed upright', async () => {
    const content = await generateRecording('portrait.mp4', FIT_VIDEO);
    // The matrix of the first track's header, set to a quarter turn.
    const matrixOffset = content.indexOf('tkhd') + 44;
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
      content.writeInt32BE(value, matrixOffset + 4 * index),
    );
    const { body } = await uploadRecording(server, content);

    await server.runJobs();

    const { mediaUrl } = await readUploadedRecording(server, body.id);
    const [video] = (await runFfprobe(getFilePath(mediaUrl))).streams;
    expect(video).toMatchObject({ width: 180, height: 320 });
    expect(video).not.toHaveProperty('side_data_list');
  });

  it('has a poster of its own size', async () => {
    const { posterUrl } = await convertSample('part2.mp4');

    const { body } = await server.request
      .get(posterUrl)
      .expect('Content-Type', 'image/jpeg');

    expect(await sharp(body).metadata()).toMatchObject({
      width: 320,
      height: 180,
    });
  });

  it('has a poster when it is one still picture', async () => {
    const { posterUrl } = await convertSample(
      'still.mp4',
      '-f lavfi -i testsrc2=duration=20:rate=1/20',
    );

    expect(posterUrl).toContain('poster.jpg');
  });

  it('has an audio rendition that lasts as long as the picture', async () => {
    const { audioRendition } = await convertSample(
      'late.mp4',
      `${PICTURE} -itsoffset 0.5 -f lavfi -i sine=duration=0.5`,
    );

    const { streams, format } = await runFfprobe(
      getFilePath(audioRendition.mediaUrl),
    );

    expect(streams).toMatchObject([AAC_STREAM]);
    expect(Number(format.duration)).toBeCloseTo(2, 0);
    expect(Number(format.size)).toBe(audioRendition.sizeBytes);
  });

  it('has no audio rendition when it is silent', async () => {
    expect(await convertSample('silent.mp4', PICTURE)).toMatchObject({
      audioRendition: null,
    });
  });
});

describe.skipIf(shouldSkipConversion)('every recording', () => {
  const fitFiles = [
    ['fit.mp3', `${TONE} -b:a 48k`],
    ['fit.m4a', `${TONE} -b:a 48k`],
    ['fit.mp4', FIT_VIDEO],
  ];

  it.each(fitFiles)(
    'is not encoded again when it is %s',
    async (fileName, argumentText) => {
      const { sourcePath, filePath } = await convertSample(
        fileName,
        argumentText,
      );

      expect(await hashPackets(filePath)).toBe(await hashPackets(sourcePath));
    },
  );

  it.each([...fitFiles, ['part2.mov', SAMPLES['part2.mp4']]])(
    'loses the position and the author of %s',
    async (fileName, argumentText) => {
      const metadata =
        '-metadata location=+48.8566+002.3522/ -metadata artist=Karim';

      const { sourcePath, filePath } = await convertSample(
        fileName,
        `${argumentText} ${metadata}`,
      );

      expect(JSON.stringify(await runFfprobe(sourcePath))).toContain('Karim');
      expect(JSON.stringify(await runFfprobe(filePath))).not.toMatch(
        /48\.85|Karim/,
      );
    },
  );

  it.each([...fitFiles.slice(1), ['part2.mp4', SAMPLES['part2.mp4']]])(
    'has its index first when it is %s',
    async (fileName, argumentText) => {
      const content = await readFile(
        (await convertSample(fileName, argumentText)).filePath,
      );

      expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
    },
  );
});
