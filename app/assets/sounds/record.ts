// Writes the warehouse's sounds for phones. Run `npx tsx app/assets/sounds/record.ts` after changing the tones.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { NOTE_SECONDS, TONES } from '../../src/review/desk/tones';

const RATE = 16_000;
const NOTE_SAMPLES = Math.round(RATE * NOTE_SECONDS);

for (const [name, notes] of Object.entries(TONES)) {
  const samples = Int16Array.from({ length: notes.length * NOTE_SAMPLES }, (_, at) => {
    const sinceNote = at % NOTE_SAMPLES;
    const phase = (2 * Math.PI * (notes[Math.floor(at / NOTE_SAMPLES)] ?? 0) * sinceNote) / RATE;
    return 14_000 * (1 - sinceNote / NOTE_SAMPLES) * Math.asin(Math.sin(phase));
  });
  const size = samples.byteLength;
  const numbers = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  // Uncompressed and mono; two bytes and sixteen bits to a sample.
  const format = numbers(16, 0x0001_0001, RATE, RATE * 2, 0x0010_0002);
  const parts = ['RIFF', numbers(36 + size), 'WAVEfmt ', format, 'data', numbers(size), Buffer.from(samples.buffer)];
  writeFileSync(join('app/assets/sounds', `${name}.wav`), Buffer.concat(parts.map((part) => Buffer.from(part))));
}
