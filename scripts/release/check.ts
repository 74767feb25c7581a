import { existsSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';

import { checkAndroidPrivacy } from './androidPrivacy';
import { checkMarks, checkNoDevTraces } from './devTraces';
import { ROOT_FOLDER } from '../../dev/stack/folders';
import { formatFigure, meetsBudget, type Figure } from '../bench/figure';
import { measureSizes } from '../bench/measures/sizes';
import { runCommand } from '../runCommand';

import type { Verdict } from './verdict';

const webFolder = path.join(ROOT_FOLDER, 'dist/web');
const nativeFolder = path.join(ROOT_FOLDER, 'dist/native');
const functionsFolder = path.join(ROOT_FOLDER, 'dist/functions');

/** Built as a deploy builds them, but aside, since running emulators watch the usual file. */
const buildFunctions = () =>
  execa('npm', ['run', 'build', '-w', 'functions', '--', `--outfile=${functionsFolder}/index.js`], {
    cwd: ROOT_FOLDER,
  });

const checkSize = (figure: Figure): Verdict => {
  const { value, limit } = formatFigure(figure);
  return {
    claim: `${figure.name}: ${value}, of at most ${limit}`,
    faults: meetsBudget(figure) ? [] : [`over ${figure.budget} in performance-budget.json`],
  };
};

runCommand(async () => {
  if (![webFolder, nativeFolder].every(existsSync)) throw new Error('Run `npm run build` first.');
  await buildFunctions();

  const verdicts = [
    ...measureSizes({ webFolder, nativeFolder }).map(checkSize),
    checkMarks(),
    checkNoDevTraces('web', webFolder),
    checkNoDevTraces('Android', path.join(nativeFolder, '_expo/static/js/android')),
    checkNoDevTraces('iOS', path.join(nativeFolder, '_expo/static/js/ios')),
    checkNoDevTraces('functions', functionsFolder),
    ...(await checkAndroidPrivacy()),
  ];

  for (const { claim, faults } of verdicts) {
    console.log([`${faults.length === 0 ? '✓' : '✘'} ${claim}`, ...faults].join('\n    '));
  }
  const failed = verdicts.filter(({ faults }) => faults.length > 0).length;
  console.log(`${verdicts.length - failed} passed, ${failed} failed`);
  if (failed > 0) process.exitCode = 1;
});
