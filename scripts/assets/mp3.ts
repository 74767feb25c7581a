import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

interface Encoding {
  /** The ffmpeg options that describe the input. */
  inputFormat: string[];
  filters?: string[];
  sampleRate: number;
  kilobitsPerSecond: number;
}

export const encodeMp3 = async (
  input: Uint8Array,
  { inputFormat, filters = [], sampleRate, kilobitsPerSecond }: Encoding
) => {
  const source = [...inputFormat, '-i', 'pipe:'];
  const processing = ['-af', [...filters, `aresample=${sampleRate}`].join(), '-ac', '1'];
  const encoding = ['-b:a', `${kilobitsPerSecond}k`, '-id3v2_version', '0', '-bitexact'];

  // Only in a file, not in a pipe, does ffmpeg write the header that lets a loop play gaplessly.
  const folder = await mkdtemp(path.join(tmpdir(), 'sabaqabad-'));
  const file = path.join(folder, 'audio.mp3');
  try {
    execFileSync('ffmpeg', ['-v', 'error', ...source, ...processing, ...encoding, file], { input });
    return await readFile(file);
  } finally {
    await rm(folder, { recursive: true });
  }
};
