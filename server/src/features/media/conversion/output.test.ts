import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import {
  convertSample,
  FIT_VIDEO,
  hashPackets,
} from '../../../../test/conversion.js';
import {
  runFfprobe,
  SAMPLES,
  shouldSkipConversion,
  TONE,
} from '../../../../test/ffmpeg.js';
import { setUpTestServer } from '../../../../test/testServer.js';

const server = setUpTestServer();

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
        server,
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
        server,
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
        (await convertSample(server, fileName, argumentText)).filePath,
      );

      expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
    },
  );
});
