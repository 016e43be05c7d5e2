import { mkdirSync, writeFileSync } from 'node:fs';

/** The Xcode project refers to the same files. */
const OUTPUT_DIRECTORY = 'android/app/src/main/res/raw';
const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.95 * 2 ** 15;
const ATTACK_SEC = 0.004;
const FADE_OUT_SEC = 0.3;

/** The partials of a struck bell: frequency ratio, amplitude and decay rate per second. */
const PARTIALS = [
  [1, 1, 1.8],
  [2, 0.45, 2.6],
  [3.01, 0.2, 4],
  [4.17, 0.1, 6],
] as const;

/** A phone's speaker is loudest between 500 Hz and 2 kHz. */
const NOTES_HZ = { d5: 587.33, a5: 880, d6: 1174.66, e6: 1318.51 };

interface Strike {
  startSec: number;
  frequencyHz: number;
  amplitude: number;
}

function getStrikeSample(strike: Strike, timeSec: number): number {
  const elapsedSec = timeSec - strike.startSec;
  if (elapsedSec < 0) return 0;
  const phase = 2 * Math.PI * strike.frequencyHz * elapsedSec;
  const sample = PARTIALS.reduce(
    (sum, [ratio, amplitude, decayRate]) =>
      sum +
      amplitude * Math.exp(-decayRate * elapsedSec) * Math.sin(ratio * phase),
    0,
  );
  return sample * strike.amplitude * Math.min(1, elapsedSec / ATTACK_SEC);
}

/** A higher `drive` saturates the peaks, which raises the loudness. */
function synthesize(
  strikes: Strike[],
  durationSec: number,
  drive: number,
): number[] {
  return Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const mix = strikes.reduce(
      (sum, strike) => sum + getStrikeSample(strike, timeSec),
      0,
    );
    const fade = Math.min(1, (durationSec - timeSec) / FADE_OUT_SEC);
    return Math.tanh(drive * mix) * fade;
  });
}

/** Mono 16-bit PCM, which both platforms play as a notification sound. */
function writeWav(name: string, samples: number[]): void {
  const peak = samples.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((value, index) =>
    data.writeInt16LE(Math.round((value / peak) * PEAK_AMPLITUDE), index * 2),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channels
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${name}.wav`,
    Buffer.concat([header, data]),
  );
}

const { d5, a5, d6, e6 } = NOTES_HZ;

const ringStrikes = [d5, a5, d6].map((frequencyHz, index) => ({
  startSec: index * 0.45,
  frequencyHz,
  amplitude: 1,
}));

// The phrase repeats every two seconds, and reaches its full volume the third time.
const alarmStrikes = Array.from({ length: 14 }, (_, phraseIndex) =>
  [a5, d6, e6, d6].map((frequencyHz, index) => ({
    startSec: phraseIndex * 2 + index * 0.25,
    frequencyHz,
    amplitude: Math.min(1, 0.3 + phraseIndex * 0.35),
  })),
).flat();

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeWav('prayer_ring', synthesize(ringStrikes, 4, 0.3));
// iOS replaces a sound of 30 seconds or more with its default one.
writeWav('prayer_alarm', synthesize(alarmStrikes, 29, 0.9));
