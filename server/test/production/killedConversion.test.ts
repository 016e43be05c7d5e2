import { expect, it } from 'vitest';
import { generateRecording, shouldSkipConversion } from '../ffmpeg.js';
import { readUploadedRecording, uploadRecording } from '../recordings.js';
import { setUpTestServer } from '../testServer.js';
import { startApiProcess } from './processes.js';

const server = setUpTestServer();

it.skipIf(shouldSkipConversion)(
  'converts a recording again after its process was killed',
  async () => {
    const content = await generateRecording(
      'long.wav',
      '-f lavfi -i sine=duration=60',
    );
    const killed = await startApiProcess(server);
    const { body } = await uploadRecording(server, content);
    const readStatus = async () =>
      (await readUploadedRecording(server, body.id)).status;
    await expect.poll(readStatus, { timeout: 15_000 }).toBe('converting');

    await killed.stop('SIGKILL');
    await startApiProcess(server);

    await expect
      .poll(readStatus, { timeout: 50_000, interval: 500 })
      .toBe('ready');
  },
);
