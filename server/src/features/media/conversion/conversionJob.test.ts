import { chmod, mkdtemp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createEditorClient } from '../../../../test/editorClient.js';
import { createPngImage } from '../../../../test/factories.js';
import {
  generateRecording,
  SAMPLES,
  shouldSkipConversion,
} from '../../../../test/ffmpeg.js';
import { advanceFailedJobs } from '../../../../test/jobs.js';
import {
  createRecording,
  getFixturePath,
  readUploadedRecording,
  uploadRecording,
} from '../../../../test/recordings.js';
import { setUpTestServer } from '../../../../test/testServer.js';
import { addJob } from '../../../jobs/job.js';
import { getConversionDirectory } from '../storage.js';
import { recordingConversions } from '../tables.js';
import { convertRecordingJob } from './conversionJob.js';
import { runFfmpeg, runWithTimeout } from './ffmpeg.js';

const server = setUpTestServer();

afterEach(() => vi.unstubAllEnvs());

async function uploadFixture(fileName = 'video.mp4') {
  return uploadRecording(server, await readFile(getFixturePath(fileName)));
}

/** Puts a shell script before the real ffmpeg on PATH. */
async function stubFfmpeg(script) {
  const directory = await mkdtemp(
    path.join(server.config.mediaDirectory, 'bin-'),
  );
  await writeFile(path.join(directory, 'ffmpeg'), `#!/bin/sh\n${script}\n`);
  await chmod(path.join(directory, 'ffmpeg'), 0o755);
  vi.stubEnv('PATH', `${directory}:${process.env.PATH}`);
}

describe('without ffmpeg', () => {
  it.each(['audio.mp3', 'audio.m4a'])(
    'stores %s as it is',
    async (fileName) => {
      vi.stubEnv('PATH', '');

      expect((await uploadFixture(fileName)).body).toMatchObject({
        status: 'ready',
        durationSec: 2,
      });
    },
  );

  it('names ffmpeg when a file needs a conversion', async () => {
    vi.stubEnv('PATH', '');

    expect((await uploadFixture('video.mp4')).body.fields.file).toContain(
      'ffmpeg manque',
    );
  });

  it.skipIf(shouldSkipConversion)('refuses lossless M4A', async () => {
    const content = await generateRecording(
      'lossless.m4a',
      SAMPLES['lossless.m4a'],
    );
    vi.stubEnv('PATH', '');

    expect((await uploadRecording(server, content)).status).toBe(400);
  });
});

describe.skipIf(shouldSkipConversion)('an upload', () => {
  it.each([
    ['a web page', () => Buffer.from('<html></html>')],
    ['an image', createPngImage],
    ['an empty file', () => Buffer.alloc(0)],
    [
      'a playlist of a local file',
      () =>
        Buffer.from(
          `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${getFixturePath('audio.mp3')}\n#EXT-X-ENDLIST\n`,
        ),
    ],
  ])('of %s is refused at once', async (_name, createContent) => {
    const { status, body } = await uploadRecording(
      server,
      await createContent(),
    );

    expect(status).toBe(400);
    expect(body.fields.file).toContain('pas un enregistrement');
  });

  it('is queued, without an address, until its job has run', async () => {
    const { body } = await uploadFixture();

    expect(body).toEqual({
      id: body.id,
      status: 'queued',
      mediaType: 'video',
      progress: 0,
      failureMessage: null,
    });
  });

  it('leaves no source file once it is converted', async () => {
    const { body } = await uploadFixture();

    await server.runJobs();

    expect(await readdir(getConversionDirectory(server.config))).not.toContain(
      body.id,
    );
  });
});

describe.skipIf(shouldSkipConversion)('a conversion', () => {
  // The loudness measurements come before the encoding, and report no progress.
  const REPORT_HALF_THEN_WAIT =
    'case "$*" in *ebur128*) exit 0;; esac; echo out_time_us=1080000; exec sleep 60';

  async function convertUpload(upload) {
    await server.runJobs();
    return readUploadedRecording(server, upload.body.id);
  }

  async function startEndlessConversion(signal) {
    const { body } = await uploadRecording(
      server,
      await generateRecording('a.wav', SAMPLES['recorder.wav']),
    );
    await stubFfmpeg(REPORT_HALF_THEN_WAIT);
    const completion = convertRecordingJob.run(server, { id: body.id }, signal);
    await expect
      .poll(() => readUploadedRecording(server, body.id), { timeout: 10_000 })
      .toMatchObject({ status: 'converting', progress: 0.54 });
    return { id: body.id, completion };
  }

  it('fails for a truncated file', async () => {
    const content = await generateRecording(
      'long.m4a',
      '-f lavfi -i sine=duration=20 -movflags +faststart',
    );

    const recording = await convertUpload(
      await uploadRecording(server, content.subarray(0, content.length / 2)),
    );

    expect(recording).toMatchObject({
      status: 'failed',
      failureMessage: expect.stringContaining('incomplet'),
    });
  });

  it('names a full disk', async () => {
    await stubFfmpeg('echo "No space left on device" >&2; exit 1');

    expect(
      (await convertUpload(await uploadFixture())).failureMessage,
    ).toContain('plus de place');
  });

  it('runs again after ffmpeg was killed', async () => {
    await stubFfmpeg('kill -9 $$');
    const upload = await uploadFixture();
    await server.runJobs();
    vi.unstubAllEnvs();
    await advanceFailedJobs(server);

    expect(await convertUpload(upload)).toMatchObject({ status: 'ready' });
  });

  it('gives up after five interruptions', async () => {
    const upload = await uploadFixture();
    await server.db.update(recordingConversions).set({ attemptCount: 5 });

    expect((await convertUpload(upload)).failureMessage).toContain(
      'interrompue',
    );
  });

  it('reports its progress, and stops when it is cancelled', async () => {
    const editor = await createEditorClient(server);
    const { id, completion } = await startEndlessConversion();

    await editor.remove(`/staff/media/recordings/${id}/conversion`).expect(204);

    await completion;
    expect(await readdir(getConversionDirectory(server.config))).not.toContain(
      id,
    );
  });

  it('stops for a shutdown, and keeps its source for the next attempt', async () => {
    const shutdown = new AbortController();
    const { id, completion } = await startEndlessConversion(shutdown.signal);

    shutdown.abort();

    await expect(completion).rejects.toThrow('aborted');
    expect(await readdir(getConversionDirectory(server.config, id))).toEqual([
      'source',
    ]);
  });

  it('is killed at its time limit', async () => {
    const endlessArguments = '-re -f lavfi -i sine -f null -'.split(' ');

    const run = runWithTimeout(100, undefined, (signal) =>
      runFfmpeg(endlessArguments, { signal }),
    );

    await expect(run).rejects.toMatchObject({ failureCause: 'timeout' });
  });

  it('shares one serial queue with the others', async () => {
    await uploadFixture();
    await uploadFixture();

    const { rows } = await server.pool.query(
      'select distinct queue_name from graphile_worker.jobs',
    );

    expect(rows).toEqual([{ queue_name: 'conversions' }]);
  });
});

describe.skipIf(shouldSkipConversion)(
  'a video that was stored without a conversion',
  () => {
    it('keeps its file, and gets a poster and an audio rendition', async () => {
      const { id } = await createRecording(server, 'video.mp4');

      await addJob(server.db, 'backfillVideo', undefined);
      await server.runJobs();

      const { mediaUrl, posterUrl, audioRendition } =
        await readUploadedRecording(server, id);
      expect((await server.request.get(mediaUrl)).body).toEqual(
        await readFile(getFixturePath('video.mp4')),
      );
      await server.request.get(posterUrl).expect(200);
      await server.request
        .get(audioRendition.mediaUrl)
        .expect('Content-Length', String(audioRendition.sizeBytes));
    });
  },
);
