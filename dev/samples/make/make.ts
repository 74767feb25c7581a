import { mkdirSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import uniqBy from 'lodash/uniqBy';
import sharp from 'sharp';

import { picturePath, resourcePath, SAMPLE_MEDIA_DIR, soundPath, videoPath } from '../mediaPaths';
import { plannedGames, plannedLessons, type PlannedLesson } from '../syllabus';
import { openEasel, type Easel } from './easel';
import { chartHtml, writingSheetHtml } from './markup';
import { tileHtml } from './pictureMarkup';
import { writePromptSound, writeReadAloud } from './sound';
import { writeVideo } from './video';

import type { ResourcePlan } from '../plan';

/** Takes the place of the media folder once it is whole, so a failed run loses nothing. */
const DRAFT_DIR = `${SAMPLE_MEDIA_DIR}-draft`;

const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true });

const draftFile = (mediaPath: string) => {
  const file = path.join(DRAFT_DIR, mediaPath);
  mkdirSync(path.dirname(file), { recursive: true });
  return file;
};

const writeWebp = (png: Buffer, file: string) =>
  sharp(png).webp({ quality: 78, alphaQuality: 80, smartSubsample: true }).toFile(file);

const writeResource = async (easel: Easel, lesson: PlannedLesson, resource: ResourcePlan) => {
  const file = draftFile(resourcePath(lesson.id, resource));
  switch (resource.kind) {
    case 'pdf':
      return writeFile(file, await easel.pdf(writingSheetHtml(resource, lesson)));
    case 'image':
      return writeWebp(await easel.png(chartHtml(resource, lesson)), file);
    case 'audio':
      return writeReadAloud(resource.terms, file);
  }
};

const writeGameSounds = () => {
  const prompts = plannedGames
    .flatMap(game => game.questions)
    .flatMap(({ prompt, silent }) => (silent ? [] : prompt));
  for (const prompt of uniqBy(prompts, soundPath)) {
    writePromptSound(prompt, draftFile(soundPath(prompt)));
  }
};

const writeGamePictures = async (easel: Easel) => {
  const pictures = plannedGames
    .filter(game => game.kind === 'match_image')
    .flatMap(game => game.questions)
    .flatMap(({ answer, wrong }) => [answer, ...wrong])
    .flatMap(term => term.picture ?? []);
  for (const picture of uniqBy(pictures, picturePath)) {
    await writeWebp(await easel.png(tileHtml(picture)), draftFile(picturePath(picture)));
  }
};

const makeSamples = async () => {
  await removeFolder(DRAFT_DIR);
  const easel = await openEasel();
  try {
    for (const lesson of plannedLessons) {
      console.log(`Making ${lesson.id}`);
      await writeVideo(easel, lesson, draftFile(videoPath(lesson.id)));
      for (const resource of lesson.resources) await writeResource(easel, lesson, resource);
    }
    console.log("Making the games' sounds and pictures");
    writeGameSounds();
    await writeGamePictures(easel);
    await removeFolder(SAMPLE_MEDIA_DIR);
    await rename(DRAFT_DIR, SAMPLE_MEDIA_DIR);
  } finally {
    await easel.close();
    await removeFolder(DRAFT_DIR);
  }
};

makeSamples().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
