import { statSync } from 'node:fs';
import path from 'node:path';

import { COURSE_TITLES } from '@/domain/courseTitles';

import { picturePath, resourcePath, SAMPLE_MEDIA_DIR, soundPath, videoPath } from './mediaPaths';
import { stableShuffle } from './stableShuffle';
import {
  plannedCourses,
  plannedGames,
  plannedLessons,
  plannedUnits,
  type PlannedGame,
} from './syllabus';

import type { Course, Game, GameItem, Lesson, Resource, Unit } from '@/domain/catalog';

const OPTION_IDS = 'abcd';
const PASS_SCORE = 60;

const bytesOf = (mediaPath: string) => statSync(path.join(SAMPLE_MEDIA_DIR, mediaPath)).size;

const itemsOf = (game: PlannedGame): GameItem[] =>
  game.questions.map(({ prompt, silent, answer, wrong }, index) => {
    const id = `${game.id}-item-${String(index + 1).padStart(2, '0')}`;
    const choices = stableShuffle([answer, ...wrong], id);
    return {
      id,
      gameId: game.id,
      promptText: prompt.text,
      promptAudioPath: silent ? null : soundPath(prompt),
      options: choices.map(({ text, picture }, position) => ({
        id: OPTION_IDS.charAt(position),
        imagePath: game.kind === 'match_image' && picture ? picturePath(picture) : null,
        // A picture keeps its text too, which names it for a screen reader.
        text,
      })),
      correctOptionId: OPTION_IDS.charAt(choices.indexOf(answer)),
    };
  });

export const sampleCatalog = {
  courses: plannedCourses.map(({ slug }, index): Course => ({
    id: slug,
    slug,
    titles: COURSE_TITLES[slug],
    houseImageUrl: null,
    order: index + 1,
    published: true,
  })),
  units: plannedUnits.map(({ id, slug, order, titles }): Unit => ({
    id,
    courseId: slug,
    order,
    theme: order % 2 === 1 ? 'sky' : 'night',
    titles,
  })),
  lessons: plannedLessons.map(({ id, unitId, order, titles, seconds }): Lesson => ({
    id,
    unitId,
    order,
    titles,
    videoPath: videoPath(id),
    videoBytes: bytesOf(videoPath(id)),
    durationSec: seconds,
    published: true,
  })),
  resources: plannedLessons.flatMap(lesson =>
    lesson.resources.map((resource): Resource => ({
      id: `${lesson.id}-${resource.name}`,
      lessonId: lesson.id,
      kind: resource.kind,
      titles: resource.titles,
      path: resourcePath(lesson.id, resource),
      bytes: bytesOf(resourcePath(lesson.id, resource)),
    }))
  ),
  games: plannedGames.map(({ id, lessonId, kind, order }): Game => ({
    id,
    lessonId,
    kind,
    order,
    passScore: PASS_SCORE,
  })),
  gameItems: plannedGames.flatMap(itemsOf),
};
