import { createHash } from 'node:crypto';

import sortBy from 'lodash/sortBy';

import type { Term } from './plan';

/** An order that follows no pattern, yet is the same on every run. */
export const stableShuffle = (terms: readonly Term[], seed: string): Term[] =>
  sortBy(terms, term => createHash('sha256').update(`${seed} ${term.name}`).digest('hex'));
