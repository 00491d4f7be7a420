const SAMPLES_PER_SEC = 8000;
const HEADER_BYTES = 44;

/** A playable WAV file of one steady note: mono, 8 bits a sample. */
export function toneWav(seconds = 1, hertz = 440) {
  const samples = Uint8Array.from(
    { length: seconds * SAMPLES_PER_SEC },
    (_, place) => 128 + 60 * Math.sin((2 * Math.PI * hertz * place) / SAMPLES_PER_SEC),
  );
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLES_PER_SEC, 24);
  header.writeUInt32LE(SAMPLES_PER_SEC, 28);
  header.writeUInt16LE(1, 32);
  header.writeUInt16LE(8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
