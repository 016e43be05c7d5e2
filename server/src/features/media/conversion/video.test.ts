import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  AAC_STREAM,
  convertSample,
  FIT_VIDEO,
  getMediaFilePath,
} from '../../../../test/conversion.js';
import {
  generateRecording,
  PICTURE,
  runFfprobe,
  shouldSkipConversion,
} from '../../../../test/ffmpeg.js';
import {
  readUploadedRecording,
  uploadRecording,
} from '../../../../test/recordings.js';
import { setUpTestServer } from '../../../../test/testServer.js';

const server = setUpTestServer();

const H264_STREAM = { codec_name: 'h264', profile: 'High', pix_fmt: 'yuv420p' };

describe.skipIf(shouldSkipConversion)('video', () => {
  it.each(['iphone.mov', 'part2.mp4', 'chroma444.mp4'])(
    'converts %s to H.264 and AAC',
    async (fileName) => {
      const recording = await convertSample(server, fileName);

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
      (await convertSample(server, 'iphone.mov')).filePath,
    );

    expect(streams[0].color_transfer).toBe('bt709');
  });

  it('maps HDR that declares no colour primaries', async () => {
    const { filePath } = await convertSample(
      server,
      'edited.mp4',
      `${PICTURE} -c:v libx264 -pix_fmt yuv420p10le -color_trc arib-std-b67`,
    );

    expect((await runFfprobe(filePath)).streams).toMatchObject([
      { color_transfer: 'bt709' },
    ]);
  });

  it.each([
    ['1920x1080', 1280, 720],
    ['1080x1920', 720, 1280],
    ['1440x1080', 960, 720],
    ['321x181', 322, 182],
  ])('stores %s as %i by %i', async (size, width, height) => {
    const { filePath } = await convertSample(
      server,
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
    const [video] = (await runFfprobe(getMediaFilePath(server, mediaUrl)))
      .streams;
    expect(video).toMatchObject({ width: 180, height: 320 });
    expect(video).not.toHaveProperty('side_data_list');
  });

  it('has a poster of its own size', async () => {
    const { posterUrl } = await convertSample(server, 'part2.mp4');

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
      server,
      'still.mp4',
      '-f lavfi -i testsrc2=duration=20:rate=1/20',
    );

    expect(posterUrl).toContain('poster.jpg');
  });

  it('has an audio rendition that lasts as long as the picture', async () => {
    const { audioRendition } = await convertSample(
      server,
      'late.mp4',
      `${PICTURE} -itsoffset 0.5 -f lavfi -i sine=duration=0.5`,
    );

    const { streams, format } = await runFfprobe(
      getMediaFilePath(server, audioRendition.mediaUrl),
    );

    expect(streams).toMatchObject([AAC_STREAM]);
    expect(Number(format.duration)).toBeCloseTo(2, 0);
    expect(Number(format.size)).toBe(audioRendition.sizeBytes);
  });

  it('has no audio rendition when it is silent', async () => {
    expect(await convertSample(server, 'silent.mp4', PICTURE)).toMatchObject({
      audioRendition: null,
    });
  });
});
