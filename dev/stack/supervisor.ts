import { createInterface, type Interface } from 'node:readline';

import { execa, type Options } from 'execa';

const STOP_PATIENCE_MS = 30_000;
const WATCH_INTERVAL_MS = 250;

const stoppers: (() => Promise<void>)[] = [];
const leftovers = new Set<number>();
let stopping = false;

/** Whether the process, or with a negative id the process group, was there to be signalled. */
const sendSignal = (pid: number, signal: NodeJS.Signals | 0) => {
  try {
    return process.kill(pid, signal);
  } catch {
    return false;
  }
};

/** Stops every program, then this one. With a `failure`, that is the last line and the exit is 1. */
export const stopEverything = async (failure?: string): Promise<void> => {
  if (stopping) return;
  stopping = true;
  await Promise.all(stoppers.map(stop => stop()));
  for (const pid of leftovers) sendSignal(pid, 'SIGKILL');
  if (failure) console.error(failure);
  process.exit(failure ? 1 : 0);
};

export const stopWhenAsked = (): void => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopEverything());
  if (!process.env.npm_lifecycle_event) return;
  // npm hands a signal to its shell, which may end without passing it on.
  const shell = process.ppid;
  setInterval(() => process.ppid === shell || stopEverything(), WATCH_INTERVAL_MS);
};

const reportDeath = (name: string) =>
  stopEverything(`${name} stopped unexpectedly, so everything else was stopped too.`);

/** Starts a program that must run for as long as this one does. Returns its output, by line. */
export const supervise = (
  name: string,
  [command, ...args]: [string, ...string[]],
  options: Pick<Options, 'cwd' | 'env' | 'preferLocal'>
): Interface => {
  if (stopping) throw new Error(`Stopped before ${name} could start.`);
  const child = execa(command, args, {
    ...options,
    // Out of reach of Ctrl-C: on a second signal the Firebase CLI quits unsaved and leaves Java.
    detached: true,
    killSignal: 'SIGINT',
    forceKillAfterDelay: STOP_PATIENCE_MS,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
  });
  const exited = new Promise<void>(resolve => child.once('exit', resolve).once('error', resolve));
  void exited.then(() => reportDeath(name));
  if (child.pid) leftovers.add(-child.pid);
  stoppers.push(() => {
    child.kill();
    return exited;
  });
  return createInterface(child.all);
};

/** Watches a process that a supervised program started but neither watches nor always stops. */
export const adopt = (name: string, pid: number): void => {
  leftovers.add(pid);
  setInterval(() => sendSignal(pid, 0) || reportDeath(name), WATCH_INTERVAL_MS);
};
