import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(__dirname, '../../assets/sounds/class_alarm.wav');

/** iOS plays its default sound in place of a file of 30 seconds or more. */
const DURATION_SECONDS = 29;
const SAMPLE_RATE = 11_025;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_SIZE = 44;

/** One ring is a run of strikes on two alternating bells, then a pause. */
const RING_COUNT = 12;
const STRIKES_PER_RING = 10;
const STRIKE_INTERVAL_SECONDS = 0.125;
const STRIKE_DURATION_SECONDS = 1.2;
const ATTACK_SECONDS = 0.002;
const LOW_BELL_HZ = 1047;
const HIGH_BELL_HZ = 1319;

/** A struck bell's overtones are inharmonic, and the higher ones decay sooner. */
const PARTIALS = [
  { ratio: 1, gain: 1, decayPerSecond: 5 },
  { ratio: 2.01, gain: 0.45, decayPerSecond: 8 },
  { ratio: 2.76, gain: 0.35, decayPerSecond: 11 },
  { ratio: 4.07, gain: 0.15, decayPerSecond: 18 },
];

function getStrikeAmplitude(frequencyHz: number, seconds: number) {
  const attack = Math.min(1, seconds / ATTACK_SECONDS);
  return PARTIALS.reduce((sum, { ratio, gain, decayPerSecond }) => {
    const envelope = attack * gain * Math.exp(-decayPerSecond * seconds);
    return sum + envelope * Math.sin(2 * Math.PI * frequencyHz * ratio * seconds);
  }, 0);
}

function synthesizeRings() {
  const samples = new Float64Array(DURATION_SECONDS * SAMPLE_RATE);
  const ringLength = samples.length / RING_COUNT;
  return samples.map((_, sampleIndex) => {
    const ringSeconds = (sampleIndex % ringLength) / SAMPLE_RATE;
    let amplitude = 0;
    for (let strikeIndex = 0; strikeIndex < STRIKES_PER_RING; strikeIndex += 1) {
      const seconds = ringSeconds - strikeIndex * STRIKE_INTERVAL_SECONDS;
      if (seconds < 0 || seconds > STRIKE_DURATION_SECONDS) continue;
      amplitude += getStrikeAmplitude(strikeIndex % 2 === 0 ? HIGH_BELL_HZ : LOW_BELL_HZ, seconds);
    }
    return amplitude;
  });
}

/** Mono 16-bit PCM, normalized to just under full scale. */
function encodeWav(samples: Float64Array) {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_SIZE + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round((sample / peak) * 31_000), WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

writeFileSync(OUTPUT_PATH, encodeWav(synthesizeRings()));
