import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';
import { create } from 'zustand';

/** Written beside every value. A new format raises it and migrates the old one in `decode`. */
const FORMAT_VERSION = 1;
const DAMAGED_SUFFIX = /#damaged-\d+$/;

type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;
type StorageProblem = 'damaged' | 'full' | 'unavailable';

export const useStorageStore = create<{ problem: StorageProblem | null }>(() => ({
  problem: null,
}));

const report = (problem: StorageProblem | null) => useStorageStore.setState({ problem });

export const dismissStorageProblem = (): void => report(null);

/** After a failed read nothing is written, since it could replace work that was never seen. */
let isUnreadable = false;

export const isStorageReadable = (): boolean => !isUnreadable;

/** Changes that storage refused, tried again with each later one. Null removes the key. */
const refused = new Map<string, string | null>();
/** The newest write under way for each key, so that an older one's failure is not tried again. */
const latest = new Map<string, string | null>();

const put = async (key: string, text: string | null): Promise<boolean> => {
  refused.delete(key);
  latest.set(key, text);
  try {
    await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
    return true;
  } catch {
    if (latest.get(key) === text) refused.set(key, text);
    return false;
  } finally {
    if (latest.get(key) === text) latest.delete(key);
  }
};

const commit = async (changes: (readonly [string, string | null])[]): Promise<boolean> => {
  if (isUnreadable) return false;
  const writes = Promise.all(changes.map(change => put(...change)));
  const retries = Promise.all([...refused].map(change => put(...change)));
  const [outcomes] = await Promise.all([writes, retries]);

  if (refused.size > 0) report('full');
  else if (useStorageStore.getState().problem === 'full') report(null);
  return outcomes.every(Boolean);
};

/** Resolves to whether the value is on disk. A failure is shown to the learner, never thrown. */
export const writeValue = (key: string, data: unknown): Promise<boolean> =>
  commit([[key, JSON.stringify({ version: FORMAT_VERSION, data })]]);

export const removeValue = (key: string): Promise<boolean> => commit([[key, null]]);

/** For when the learner may have made room. */
export const retryRefusedWrites = (): void => void commit([]);

const tryRead = async <Item>(read: () => Promise<readonly Item[]>): Promise<readonly Item[]> => {
  try {
    return await read();
  } catch {
    isUnreadable = true;
    report('unavailable');
    return [];
  }
};

const keysUnder = async (prefix: string) => {
  const stored = await tryRead(() => AsyncStorage.getAllKeys());
  return [...new Set([...stored, ...refused.keys()])].filter(key => key.startsWith(prefix));
};

export const removeAll = async (prefix: string): Promise<boolean> =>
  commit((await keysUnder(prefix)).map(key => [key, null]));

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

const decode = <Value>(text: string, schema: Schema<Value>) =>
  schema.parse(envelopeSchema.parse(JSON.parse(text)).data);

const setAside = async (key: string, text: string) => {
  report('damaged');
  if (await commit([[`${key}#damaged-${Date.now()}`, text]])) await removeValue(key);
};

const readKeys = async <Value>(keys: string[], schema: Schema<Value>) => {
  const values: Value[] = [];
  let isWhole = true;
  for (const [key, stored] of await tryRead(() => AsyncStorage.multiGet(keys))) {
    const text = refused.has(key) ? refused.get(key) : stored;
    if (typeof text !== 'string') continue;
    try {
      values.push(decode(text, schema));
    } catch {
      isWhole = false;
      await setAside(key, text);
    }
  }
  return { values, isWhole };
};

export const readValue = async <Value>(
  key: string,
  schema: Schema<Value>
): Promise<Value | undefined> => (await readKeys([key], schema)).values[0];

/** Every value under a prefix, and whether none had to be set aside. */
export const readAll = async <Value>(prefix: string, schema: Schema<Value>) =>
  readKeys(
    (await keysUnder(prefix)).filter(key => !DAMAGED_SUFFIX.test(key)),
    schema
  );
