/** A number from 0 to 1 that looks random and is always the same for one key. */
export const scatter = (key: number) => Math.abs(Math.sin(key * 12.9898) * 43758.5453) % 1;
