import { execFileSync } from 'node:child_process';

/** Runs a program to its end, and returns what it wrote. */
export const run = (program: string, args: string[], input?: Buffer): Buffer =>
  execFileSync(program, args, { input, maxBuffer: Infinity });

/** Splits options that are written as on a command line. Not for paths, which may hold spaces. */
export const flags = (...lines: string[]): string[] => lines.flatMap(line => line.split(' '));

export const ffmpeg = (args: string[], input: Buffer): void => {
  run('ffmpeg', [...flags('-y -loglevel error'), ...args], input);
};
