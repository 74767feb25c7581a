import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const assetPath = (name: string) => path.join(__dirname, '../../assets', name);

export const saveAsset = async (name: string, content: Uint8Array | string) => {
  const file = assetPath(name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
  console.log(`${(Buffer.byteLength(content) / 1000).toFixed(1).padStart(6)} kB  assets/${name}`);
};
