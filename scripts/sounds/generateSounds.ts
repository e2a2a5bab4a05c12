// Writes the chimes: plucked notes of the D pentatonic scale, made by additive synthesis.
import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

const SAMPLE_RATE = 22050;
const NOTE_INTERVAL_SECONDS = 0.085;
const NOTE_DURATION_SECONDS = 0.5;
const ATTACK_SECONDS = 0.004;
const HARMONIC_AMPLITUDES = [1, 0.5, 0.3, 0.14, 0.08, 0.04];
const FREQUENCIES = {
  D4: 293.66,
  D5: 587.33,
  E5: 659.26,
  FSharp5: 739.99,
  A5: 880,
  B5: 987.77,
  D6: 1174.66,
};

type Chime = { notes: (keyof typeof FREQUENCIES)[]; peakAmplitude: number };

const CHIMES: Record<string, Chime> = {
  correct: { notes: ['D5', 'FSharp5', 'A5'], peakAmplitude: 0.6 },
  incorrect: { notes: ['D4'], peakAmplitude: 0.4 },
  reward: { notes: ['D5', 'E5', 'FSharp5', 'A5', 'B5', 'D6'], peakAmplitude: 0.6 },
};

/** Higher harmonics decay faster, as they do on a plucked string. */
function samplePluck(frequency: number, seconds: number): number {
  if (seconds < 0 || seconds > NOTE_DURATION_SECONDS) return 0;
  const envelope = Math.min(1, seconds / ATTACK_SECONDS) * (1 - seconds / NOTE_DURATION_SECONDS);
  let sample = 0;
  for (const [index, amplitude] of HARMONIC_AMPLITUDES.entries()) {
    const harmonic = index + 1;
    const decay = Math.exp(-4.5 * harmonic * seconds);
    sample += amplitude * decay * Math.sin(2 * Math.PI * frequency * harmonic * seconds);
  }
  return envelope * sample;
}

function synthesizeChime({ notes, peakAmplitude }: Chime): Int16Array {
  const durationSeconds = (notes.length - 1) * NOTE_INTERVAL_SECONDS + NOTE_DURATION_SECONDS;
  const samples = new Float64Array(Math.ceil(durationSeconds * SAMPLE_RATE));
  for (const [noteIndex, note] of notes.entries()) {
    for (const sampleIndex of samples.keys()) {
      const seconds = sampleIndex / SAMPLE_RATE - noteIndex * NOTE_INTERVAL_SECONDS;
      samples[sampleIndex] += samplePluck(FREQUENCIES[note], seconds);
    }
  }
  const gain = (peakAmplitude * 32767) / Math.max(...samples.map(Math.abs));
  return Int16Array.from(samples, (sample) => sample * gain);
}

for (const [name, chime] of Object.entries(CHIMES)) {
  const outputPath = `assets/sounds/${name}.wav`;
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE, '16', synthesizeChime(chime));
  writeFileSync(outputPath, waveFile.toBuffer());
  console.log(outputPath);
}
